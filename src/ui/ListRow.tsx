// A record in a list. It holds no state of its own, because list rows are recycled.
import { View } from 'react-native';

import { corners, sizes, spacing } from '@/theme';

import { Tick } from './Checkbox';
import { Icon, type IconName } from './Icon';
import { Raised } from './Raised';
import { themed } from './styles';
import { Text } from './Text';
import { spaceKeyFor } from './Touch';
import { useLayout } from './useLayout';
import { longestWordWidth } from './words';

export interface ListRowProps {
  title: string;
  lines: string[];
  figure?: string;
  unit?: string;
  icon?: IconName;
  /** It is the one shown in the pane beside the list. */
  isOpen?: boolean;
  /** Given at all, it makes the row a checkbox. */
  isTicked?: boolean;
  onPress(): void;
}

export function ListRow({
  title,
  lines,
  figure,
  unit,
  icon,
  isOpen,
  isTicked,
  onPress,
}: ListRowProps) {
  const styles = useStyles();
  const role = isTicked === undefined ? 'button' : 'checkbox';
  const { fontScale, listWidth } = useLayout();
  const isNarrow = listWidth <= sizes.narrowList;
  const titleVariant = isNarrow ? 'subheading' : 'heading';
  // The figure drops below the words before one of them would break.
  const flexBasis = Math.max(
    longestWordWidth(title, titleVariant, fontScale),
    longestWordWidth(lines.join(' '), 'small', fontScale)
  );
  return (
    <Raised
      role={role}
      aria-checked={isTicked}
      isSunk={isOpen}
      onPress={onPress}
      style={[styles.row, isOpen && styles.open]}
      {...(isOpen && { 'aria-current': true, accessibilityState: { selected: true } })}
      {...spaceKeyFor(role, onPress)}
    >
      {isTicked !== undefined && <Tick isTicked={isTicked} />}
      {icon && <Icon name={icon} size={24} />}
      <View style={styles.content}>
        <View style={[styles.words, { flexBasis }]}>
          <Text variant={titleVariant}>{title}</Text>
          {lines.map((line, index) => (
            <Text key={index} variant="small" tone="muted">
              {line}
            </Text>
          ))}
        </View>
        {figure && (
          <View style={styles.figure}>
            <Text variant={isNarrow ? 'figure' : 'figureLarge'}>{figure}</Text>
            {unit && (
              <Text variant="caption" tone="muted">
                {unit}
              </Text>
            )}
          </View>
        )}
      </View>
    </Raised>
  );
}

const useStyles = themed((colour) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: corners.card,
  },
  open: { backgroundColor: colour.marked },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  words: { flexGrow: 1, flexShrink: 1, minWidth: '50%' },
  figure: { alignItems: 'flex-end', marginLeft: 'auto', maxWidth: '100%' },
}));
