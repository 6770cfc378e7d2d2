// Chooses another record. It unfolds in place into the likeliest few. Search narrows the rest, and
// "Show more" reaches those that share a name.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRead } from '@/state/queries';
import { spacing } from '@/theme';
import { Tick } from '@/ui/Checkbox';
import { Chip, ChipRow } from '@/ui/Chip';
import { Labelled } from '@/ui/form/Labelled';
import { SearchBox } from '@/ui/form/SearchBox';
import { useWellStyles } from '@/ui/form/TextBox';
import { Icon } from '@/ui/Icon';
import { themed } from '@/ui/styles';
import { Text } from '@/ui/Text';
import { Touch } from '@/ui/Touch';

import { useChosenFieldPlace } from './fieldOrder';
import { type FieldProps, useFormField } from './fields';
import type { Lookup } from './lookups';

const FIRST_OPTIONS = 6;

interface Props extends FieldProps {
  lookup: Lookup;
  /** The make that narrows or adjusts the choices, if any. */
  makeId?: string;
  /** What choosing no record is called. Without it, one must be chosen. */
  none?: string;
  startsOpen?: boolean;
}

interface OptionsProps extends Pick<Props, 'lookup' | 'makeId' | 'none'> {
  label: string;
  value: string | null;
  onChoose(id: string | null): void;
}

function Options({ lookup, makeId, none, label, value, onChoose }: OptionsProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [limit, setLimit] = useState(FIRST_OPTIONS);
  const { data: found } = useRead(
    lookup.options,
    { search, makeId, limit },
    { keepPrevious: true, once: true }
  );
  const options = [...(none ? [{ id: null, name: none }] : []), ...(found?.options ?? [])];
  return (
    <>
      {(found?.hasMore || limit > FIRST_OPTIONS || search !== '') && (
        <SearchBox onSearch={setSearch} />
      )}
      {options.length > 0 && (
        <View role="radiogroup" aria-label={label}>
          {options.map(({ id, name }, index) => (
            <Touch
              key={id}
              role="radio"
              aria-checked={id === value}
              onPress={() => onChoose(id)}
              style={[styles.option, index > 0 && styles.ruled]}
            >
              <Tick isTicked={id === value} isRound />
              <Text>{name}</Text>
            </Touch>
          ))}
        </View>
      )}
      {found?.hasMore && (
        <ChipRow>
          <Chip label={t('editor.showMore')} onPress={() => setLimit(limit * 3)} />
        </ChipRow>
      )}
      {found?.options.length === 0 && (
        <Text variant="small" tone="muted">
          {t('editor.nothingToChoose')}
        </Text>
      )}
    </>
  );
}

export function LookupField({ lookup, makeId, none, startsOpen = false, ...props }: Props) {
  const { t } = useTranslation();
  const wellStyles = useWellStyles();
  const { path, value, label, error, setValue } = useFormField<string | null>(props);
  const [wasOpened, setIsOpen] = useState<boolean>();
  const isOpen = wasOpened ?? (startsOpen || (value === null && !none));
  const { data: name } = useRead(lookup.nameOf, { id: value, makeId }, { once: true });
  const shown =
    value === null
      ? (none ?? t('editor.choose'))
      : name === null
        ? t('editor.choose')
        : (name ?? '');

  const choose = (id: string | null) => {
    setValue(id);
    setIsOpen(false);
  };
  return (
    <View style={{ gap: spacing.xs }}>
      <Labelled ref={useChosenFieldPlace(path)} label={label} error={error}>
        <Touch
          aria-label={`${label}: ${shown}`}
          aria-expanded={isOpen}
          onPress={() => setIsOpen(!isOpen)}
          style={[wellStyles.well, error !== undefined && wellStyles.invalid]}
        >
          <Text style={{ flex: 1, paddingVertical: spacing.xs }}>{shown}</Text>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="muted" />
        </Touch>
      </Labelled>
      {isOpen && <Options {...{ lookup, makeId, none, label, value }} onChoose={choose} />}
    </View>
  );
}

const useStyles = themed((colour) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  ruled: { borderTopWidth: 1, borderTopColor: colour.rule },
}));
