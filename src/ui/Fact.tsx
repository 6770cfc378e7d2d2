// One line in a card: what it is on the left, its figure on the right. A figure that does not fit
// beside the text drops below it, and is never cut.
import { View } from 'react-native';

import { spacing } from '@/theme';

import { Icon } from './Icon';
import { themed } from './styles';
import { Text } from './Text';
import { useFontScale } from './textSize';
import { Touch } from './Touch';
import { longestWordWidth } from './words';

export interface FactProps {
  label: string;
  detail?: string;
  figure?: string | null;
  /** It heads its card. */
  isTitle?: boolean;
  onPress?(): void;
}

export function Fact({ label, detail, figure, isTitle, onPress }: FactProps) {
  const variant = isTitle ? 'subheading' : 'body';
  const styles = useStyles();
  const flexBasis = longestWordWidth(`${label} ${detail ?? ''}`, variant, useFontScale());
  const content = (
    <View style={styles.content}>
      <View style={[styles.words, { flexBasis }]}>
        <Text variant={variant}>{label}</Text>
        {detail ? (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {figure ? <Text variant="figure">{figure}</Text> : null}
    </View>
  );
  if (!onPress) return <View style={styles.line}>{content}</View>;
  return (
    <Touch onPress={onPress} style={styles.line}>
      {content}
      <Icon name="chevron-right" tone="muted" size={16} />
    </Touch>
  );
}

/** Facts with a rule between them. Those that do not apply are left out. */
export function Facts({ facts }: { facts: (FactProps | false | null | '')[] }) {
  const styles = useStyles();
  return (
    <View>
      {facts
        .flatMap((fact) => fact || [])
        .map((fact, index) => (
          <View key={index} style={index > 0 && styles.ruled}>
            <Fact {...fact} />
          </View>
        ))}
    </View>
  );
}

const useStyles = themed((colour) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  words: { flexGrow: 1, flexShrink: 1, minWidth: '40%' },
  ruled: { borderTopWidth: 1, borderTopColor: colour.rule },
}));
