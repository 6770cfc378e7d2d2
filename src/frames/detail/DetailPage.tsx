// The frame of a record's own screen: the way back, Edit at the top and Delete at the very end.
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import type { Owner } from '@/db/records';
import type { Entity } from '@/lib/entities';
import { Button } from '@/ui/Button';
import { Page } from '@/ui/Page';

import { DeleteButton } from '../DeleteButton';
import { openEditor, useBack } from '../navigation';

const ENTITY_OF: Record<Owner['kind'], Entity> = {
  make: 'makes',
  wheel: 'wheels',
  cave: 'caves',
  lot: 'milkLots',
};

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
