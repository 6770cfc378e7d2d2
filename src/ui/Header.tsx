// The top of every screen: a status line, which is also the way back, and a large title.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

export interface HeaderProps {
  title: string;
  status?: string;
  onBack?(): void;
  actions?: ReactNode;
}

/** Past this many characters, a title is set smaller so that it does not fill a phone. */
const LONGEST_LARGE = 28;

export function Header({ title, status, onBack, actions }: HeaderProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.top}>
        {onBack && (
          <Touch aria-label={t('common.back')} onPress={onBack} style={styles.back}>
            <Icon name="chevron-left" size={22} />
            <Text variant="smallStrong">{t('common.back')}</Text>
          </Touch>
        )}
        <Text variant="overline" tone="muted" style={[styles.status, !onBack && styles.aboveTitle]}>
          {status}
        </Text>
        {actions && <View style={styles.actions}>{actions}</View>}
      </View>
      <Text variant="title" heading={1} style={title.length > LONGEST_LARGE && styles.long}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.sm, gap: 2 },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'stretch',
    columnGap: spacing.md,
    minHeight: sizes.target,
  },
  back: { flexDirection: 'row', alignItems: 'center', marginLeft: -spacing.xs - 2 },
  status: { flexGrow: 1, flexBasis: 96 },
  aboveTitle: { alignSelf: 'flex-end' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, maxWidth: '100%' },
  long: { fontSize: 24, lineHeight: 29 },
});
