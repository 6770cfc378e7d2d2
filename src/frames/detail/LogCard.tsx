// The first few entries of a log, on its owner's screen. "Show all" opens the rest.
import isEqual from 'lodash/isEqual';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { usePagedRows } from '@/state/queries';
import { type ButtonProps, ButtonRow } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Facts } from '@/ui/Fact';
import { Text } from '@/ui/Text';

import { type EditorName, openEditor, useOpenInStack } from '../navigation';
import { ReadFailure } from '../ReadFailure';
import { type OwnedLog, useOpenEntry } from './log';

/** Redrawn when its own entries change, and not whenever its owner does. */
const Entries = memo(function Entries({ log, owner, shown }: OwnedLog & { shown: number }) {
  const { t } = useTranslation();
  const { rows, hasMore, query } = usePagedRows(log.entries, owner, shown);
  const openEntry = useOpenEntry(log);
  const openInStack = useOpenInStack();
  const showAll = () => openInStack({ kind: log.name, id: owner.id, of: owner.kind });

  return (
    <>
      <ReadFailure query={query} />
      {rows?.length === 0 ? (
        <Text tone="muted">{t(`logs.${log.name}.none`)}</Text>
      ) : (
        <Facts
          facts={[
            ...(rows ?? []).map((entry) => ({ ...entry, onPress: () => openEntry(entry.id) })),
            hasMore && { label: t(`logs.${log.name}.all`), onPress: showAll },
          ]}
        />
      )}
    </>
  );
}, isEqual);

interface Props extends OwnedLog {
  /** How many entries the card has room for. */
  shown?: number;
  /** The button that adds an entry. Its editor is told the owner. */
  add?: Pick<ButtonProps, 'label' | 'look'> & { editor: EditorName };
  otherButton?: ButtonProps | false;
}

export function LogCard({ log, owner, shown = 5, add, otherButton }: Props) {
  const { t } = useTranslation();
  return (
    <Card title={t(`logs.${log.name}.title`)}>
      <Entries log={log} owner={owner} shown={shown} />
      {(add ?? otherButton) && (
        <ButtonRow
          buttons={[
            add && {
              ...add,
              onPress: () => openEditor(add.editor, { [`${owner.kind}Id`]: owner.id }),
            },
            otherButton,
          ]}
        />
      )}
    </Card>
  );
}
