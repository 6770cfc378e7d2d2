import { useFormikContext } from 'formik';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { listCaves } from '@/db/caves';
import { LookupField } from '@/frames/editor/LookupField';
import { caveLookup } from '@/frames/editor/lookups';
import { RecordEditor } from '@/frames/editor/RecordEditor';
import { openEditor } from '@/frames/navigation';
import { usePagedRows } from '@/state/queries';
import { useEditorRequest } from '@/state/useEditorStart';
import { Notice } from '@/ui/Notice';

export function CaveChoice({ wheelId }: { wheelId?: string }) {
  const { t } = useTranslation();
  const { setFieldValue } = useFormikContext();
  const caves = usePagedRows(listCaves, { search: '' }, 1).rows;
  const isAdding = useRef(false);
  useEffect(() => {
    if (isAdding.current && caves?.[0]) void setFieldValue('caveId', caves[0].id);
  }, [caves, setFieldValue]);
  const addCave = () => {
    isAdding.current = true;
    openEditor('cave', { wheelId });
  };

  if (!caves) return null;
  if (caves.length > 0)
    return <LookupField name="caveId" lookup={caveLookup} none={t('wheels.noCave')} startsOpen />;
  return (
    <Notice message={t('wheels.noCaves')} action={{ label: t('caves.new'), onPress: addCave }} />
  );
}

export function MoveEditor() {
  const { t } = useTranslation();
  return (
    <RecordEditor entity="wheels" title={t('wheels.move')}>
      <CaveChoice wheelId={useEditorRequest().id} />
    </RecordEditor>
  );
}
