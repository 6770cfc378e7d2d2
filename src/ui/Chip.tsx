// A small pill: one of a few choices, or a minor action.
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { corners, sizes, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { themed } from './styles';
import { Text } from './Text';
import { Touch, type TouchProps } from './Touch';

interface Props extends Omit<TouchProps, 'children'> {
  label: string;
  icon?: IconName;
  leading?: ReactNode;
  isChosen?: boolean;
}

export function Chip({ label, icon, leading, isChosen, ...rest }: Props) {
  const styles = useStyles();
  const tone = isChosen ? 'onFill' : 'ink';
  return (
    <Touch
      aria-label={label}
      aria-checked={isChosen}
      style={[styles.chip, isChosen && styles.chosen]}
      {...rest}
    >
      {leading}
      {icon && <Icon name={icon} tone={tone} size={16} />}
      <Text variant="smallStrong" tone={tone} numberOfLines={2}>
        {label}
      </Text>
    </Touch>
  );
}

export function ChipRow({ children }: { children: ReactNode }) {
  return <View style={useStyles().row}>{children}</View>;
}

/** Chips on one line that scrolls sideways. */
export function ChipStrip({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useStyles().strip}
    >
      {children}
    </ScrollView>
  );
}

interface ChoicesProps<Value> {
  label: string;
  options: readonly Value[];
  labelOf(option: Value): string;
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function Choices<Value>({ label, options, labelOf, value, onChange }: ChoicesProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={useStyles().row}>
      {options.map((option) => (
        <Chip
          key={String(option)}
          role="radio"
          label={labelOf(option)}
          isChosen={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}

const useStyles = themed((colour) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    flexShrink: 1,
    paddingHorizontal: spacing.md + 2,
    borderRadius: corners.sheet,
    borderWidth: sizes.outline,
    borderColor: colour.fieldEdge,
  },
  chosen: { backgroundColor: colour.rind, borderColor: colour.edge },
  strip: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, flexShrink: 1 },
}));
