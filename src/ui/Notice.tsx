// A message that stays on the screen: a failure, or something to know before going on.
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { corners, sizes, spacing } from '@/theme';

import { Chip } from './Chip';
import { Icon, type IconName } from './Icon';
import { themed, useColours } from './styles';
import { Text, type Tone } from './Text';
import { useAnnouncement } from './useAnnouncement';

const KINDS = {
  info: { icon: 'info', tone: 'muted' },
  success: { icon: 'check-circle', tone: 'cellar' },
  problem: { icon: 'alert-triangle', tone: 'wax' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

interface Props {
  message: string;
  kind?: keyof typeof KINDS;
  /** A small button beside the message. */
  action?: { label: string; onPress(): void };
  children?: ReactNode;
}

export function Notice({ message, kind = 'info', action, children }: Props) {
  const styles = useStyles();
  const { icon, tone } = KINDS[kind];
  const borderColor = useColours()[tone];
  useAnnouncement(message);
  return (
    <View style={[styles.notice, { borderColor }]}>
      <View style={styles.top}>
        <View style={styles.message}>
          <Icon name={icon} tone={tone} />
          <Text role={kind === 'problem' ? 'alert' : 'status'} aria-live="polite">
            {message}
          </Text>
        </View>
        {action && <Chip {...action} />}
      </View>
      {children}
    </View>
  );
}

const useStyles = themed((colour) => ({
  notice: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: corners.field,
    borderWidth: sizes.outline,
    backgroundColor: colour.card,
  },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 170, flexDirection: 'row', gap: spacing.sm },
}));
