import { useTranslation } from 'react-i18next';

import { countCaves } from '@/db/caves';
import { LookupField } from '@/frames/editor/LookupField';
import { caveLookup } from '@/frames/editor/lookups';
import { RecordEditor } from '@/frames/editor/RecordEditor';
import { openEditor } from '@/frames/navigation';
import { useRead } from '@/state/queries';
import { useEditorRequest } from '@/state/useEditorStart';
import { Notice } from '@/ui/Notice';

function CaveChoice() {
  const { t } = useTranslation();
  const { id } = useEditorRequest();
  const { data: count } = useRead(countCaves, null);
  if (count === undefined) return null;
  if (count > 0)
    return <LookupField name="caveId" lookup={caveLookup} none={t('wheels.noCave')} startsOpen />;
  return (
    <Notice
      message={t('wheels.noCaves')}
      action={{ label: t('caves.new'), onPress: () => openEditor('cave', { wheelId: id }) }}
    />
  );
}

export function MoveEditor() {
  const { t } = useTranslation();
  return (
    <RecordEditor entity="wheels" title={t('wheels.move')}>
      <CaveChoice />
    </RecordEditor>
  );
}
