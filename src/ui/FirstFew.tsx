// The start of a list that is already in memory, with a way to see more of it.
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from './Chip';

interface Props<Item> {
  items: Item[];
  first?: number;
  children(shown: Item[]): ReactNode;
}

export function FirstFew<Item>({ items, first = 5, children }: Props<Item>) {
  const { t } = useTranslation();
  const [count, setCount] = useState(first);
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
