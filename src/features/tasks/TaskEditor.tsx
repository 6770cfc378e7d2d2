import { router } from 'expo-router';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { ENTITY_OF } from '@/db/records';
import { ChoiceField } from '@/frames/editor/fields';
import { LookupField } from '@/frames/editor/LookupField';
import { caveLookup, wheelLookup } from '@/frames/editor/lookups';
import { RecordEditor } from '@/frames/editor/RecordEditor';
import { screenOf } from '@/frames/editor/recordScreens';
import { type CareTask, TARGET_TYPES } from '@/lib/model';
import { useEditorRequest } from '@/state/useEditorStart';
import { Chip, ChipRow } from '@/ui/Chip';

import { CareTypeField } from './CareForm';
import { ScheduleFields, useAskForReminder } from './ScheduleFields';

function TargetFields() {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext<{ targetType: string; targetId: string | null }>();
  const kind = values.targetType as CareTask['targetType'];
  const clearTarget = (targetType: string, previous: string) => {
    if (targetType !== previous) void setValues({ ...values, targetType, targetId: null });
  };
  return (
    <>
      <ChoiceField
        name="targetType"
        options={TARGET_TYPES}
        labelOf={(option) => t(`kinds.${option}`)}
        onChanged={clearTarget}
      />
      <LookupField
        key={kind}
        name="targetId"
        label={t(`kinds.${kind}`)}
        lookup={kind === 'cave' ? caveLookup : wheelLookup}
      />
    </>
  );
}

function TargetLink() {
  const { t } = useTranslation();
  const { targetType, targetId: id } = useFormikContext<CareTask>().initialValues;
  const open = () =>
    router.dismissTo(screenOf(ENTITY_OF[targetType], { id }), { withAnchor: true });
  return (
    <ChipRow>
      <Chip role="link" label={t(`tasks.goTo.${targetType}`)} icon="arrow-right" onPress={open} />
    </ChipRow>
  );
}

export function TaskEditor() {
  const { id } = useEditorRequest();
  return (
    <RecordEditor entity="careTasks" afterSave={useAskForReminder()}>
      <CareTypeField />
      <TargetFields />
      {id && <TargetLink />}
      <ScheduleFields />
    </RecordEditor>
  );
}
