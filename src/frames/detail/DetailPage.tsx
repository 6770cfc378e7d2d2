// The frame of a record's own screen: the way back, Edit at the top and Delete at the very end.
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { ENTITY_OF, type Owner } from '@/db/records';
import { Button } from '@/ui/Button';
import { Page } from '@/ui/Page';

import { DeleteButton } from '../DeleteButton';
import { openEditor, useBack } from '../navigation';

export function DetailPage({
  record,
  aside,
  ...page
}: { record: Owner } & ComponentProps<typeof Page>) {
  const { t } = useTranslation();
  const { kind, id } = record;
  return (
    <Page
      {...page}
      onBack={useBack()}
      actions={<Button label={t('common.edit')} onPress={() => openEditor(kind, { id })} />}
      aside={
        <>
          {aside}
          <DeleteButton entity={ENTITY_OF[kind]} id={id} />
        </>
      }
    />
  );
}
