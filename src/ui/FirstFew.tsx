// The start of a list that is already in memory, with a way to see more of it.
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from './Chip';

interface Props<Item> {
  items: Item[];
  children(shown: Item[]): ReactNode;
}

export function FirstFew<Item>({ items, children }: Props<Item>) {
  const { t } = useTranslation();
  const [count, setCount] = useState(5);
  return (
    <>
      {children(items.slice(0, count))}
      {items.length > count && (
        <ChipRow>
          <Chip label={t('editor.showMore')} onPress={() => setCount(count + 50)} />
        </ChipRow>
      )}
    </>
  );
}
