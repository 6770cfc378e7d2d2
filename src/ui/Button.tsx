import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { corners, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Raised } from './Raised';
import { useColours } from './styles';
import { Text, type Tone } from './Text';

const LOOKS = {
  main: { fill: 'annatto', text: 'onFill' },
  plain: { fill: 'card', text: 'ink' },
  caution: { fill: 'card', text: 'wax' },
  danger: { fill: 'wax', text: 'onWax' },
  disabled: { fill: 'well', text: 'muted' },
} satisfies Record<string, { fill: Tone; text: Tone }>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  look?: Exclude<keyof typeof LOOKS, 'disabled'>;
  icon?: IconName;
  disabled?: boolean;
  /** Read after the label, where several buttons share one. */
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  look = 'plain',
  icon,
  disabled,
  hint,
  style,
}: ButtonProps) {
  const { fill, text } = LOOKS[disabled ? 'disabled' : look];
  const backgroundColor = useColours()[fill];
  return (
    <Raised
      aria-label={label}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor }, style]}
    >
      {icon && <Icon name={icon} tone={text} />}
      <Text variant="strong" tone={text} style={styles.label}>
        {label}
      </Text>
    </Raised>
  );
}

interface RowProps {
  buttons: (ButtonProps | false | null | undefined)[];
  endsRight?: boolean;
}

/** Buttons side by side. They wrap when they must, and stop short of a tablet's width. */
export function ButtonRow({ buttons, endsRight }: RowProps) {
  return (
    <View style={[styles.row, endsRight && styles.endsRight]}>
      {buttons.map(
        (button) => button && <Button key={button.label} {...button} style={styles.inRow} />
      )}
    </View>
  );
}

/** Buttons of one width, one above the other. */
export function ButtonColumn({ buttons }: Pick<RowProps, 'buttons'>) {
  return (
    <View style={styles.column}>
      {buttons.map((button) => button && <Button key={button.label} {...button} />)}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md, maxWidth: 400, marginTop: spacing.xs },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.sm,
    borderRadius: corners.button,
    maxWidth: '100%',
  },
  label: { textAlign: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  endsRight: { justifyContent: 'flex-end' },
  inRow: { flexGrow: 1, flexShrink: 1, maxWidth: 360, paddingHorizontal: spacing.sm + 2 },
});
