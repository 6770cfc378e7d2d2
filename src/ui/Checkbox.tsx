import { View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { Icon } from './Icon';
import { themed } from './styles';
import { Text } from './Text';
import { Touch } from './Touch';

/** Round, where only one of several can be ticked. */
export function Tick({ isTicked, isRound }: { isTicked: boolean | 'mixed'; isRound?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.box, isRound && styles.round, isTicked && styles.ticked]}>
      {isTicked && <Icon name={isTicked === 'mixed' ? 'minus' : 'check'} tone="onFill" size={18} />}
    </View>
  );
}

interface Props {
  label: string;
  isTicked: boolean;
  onChange(isTicked: boolean): void;
}

export function Checkbox({ label, isTicked, onChange }: Props) {
  return (
    <Touch
      role="checkbox"
      aria-label={label}
      aria-checked={isTicked}
      onPress={() => onChange(!isTicked)}
      style={useStyles().row}
    >
      <Tick isTicked={isTicked} />
      <Text variant="strong">{label}</Text>
    </Touch>
  );
}

const useStyles = themed((colour) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.md,
  },
  box: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: sizes.outline,
    borderColor: colour.fieldEdge,
  },
  round: { borderRadius: 14 },
  ticked: { backgroundColor: colour.rind, borderColor: colour.edge },
}));
