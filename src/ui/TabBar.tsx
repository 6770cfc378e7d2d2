// The dark bar along the bottom edge, with a gold pill behind the active icon.
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { corners, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { themed } from './styles';
import { Text } from './Text';
import { Touch } from './Touch';

export interface Tab {
  label: string;
  icon: IconName;
  isActive: boolean;
  onPress(): void;
}

export function TabBar({ tabs }: { tabs: Tab[] }) {
  const styles = useStyles();
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}
    >
      {tabs.map(({ label, icon, isActive, onPress }) => (
        <Touch
          key={label}
          role="tab"
          aria-label={label}
          aria-selected={isActive}
          onPress={onPress}
          style={styles.tab}
        >
          <View style={[styles.pill, isActive && styles.active]}>
            <Icon name={icon} tone={isActive ? 'onFill' : 'onBar'} />
          </View>
          <Text variant="tab" tone={isActive ? 'rind' : 'onBar'}>
            {label}
          </Text>
        </Touch>
      ))}
    </View>
  );
}

const useStyles = themed((colour) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopLeftRadius: corners.card,
    borderTopRightRadius: corners.card,
    backgroundColor: colour.bar,
  },
  tab: { flex: 1, maxWidth: 128, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  pill: {
    width: 50,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
    overflow: 'hidden',
  },
  active: { backgroundColor: colour.rind },
}));
