// The top of every screen, in one row: the way back, a status line over a large title, and actions.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { useFontScale } from './textSize';
import { Touch } from './Touch';
import { longestWordWidth } from './words';

export interface HeaderProps {
  title: string;
  status?: string;
  onBack?(): void;
  actions?: ReactNode;
  /** Its width, where that may be less than a phone's. */
  room?: number;
}

/** Past either, a title is set smaller, so that it neither fills a small phone nor breaks on it. */
const LARGE_TITLE = { mostLetters: 28, widestWord: 244 };
/** What the arrow takes of the row. The rest of its target lies in the page's margin. */
const BACK_WIDTH = 36;
const LEAST_STATUS_WIDTH = 88;

export function Header({ title, status, onBack, actions, room }: HeaderProps) {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const isLong =
    title.length > LARGE_TITLE.mostLetters ||
    longestWordWidth(title, 'title', fontScale) > LARGE_TITLE.widestWord;
  const variant = isLong ? 'titleLong' : 'title';
  // The actions drop to a line of their own before a word would break.
  const wordsWidth = Math.max(
    longestWordWidth(title, variant, fontScale),
    LEAST_STATUS_WIDTH * fontScale
  );
  return (
    <View style={styles.header}>
      <View style={[styles.lead, { flexBasis: wordsWidth + (onBack ? BACK_WIDTH : 0) }]}>
        {onBack && (
          <Touch aria-label={t('common.back')} onPress={onBack} style={styles.back}>
            <Icon name="arrow-left" size={24} />
          </Touch>
        )}
        <View style={styles.words}>
          {/* An empty status keeps its line, so that the title stays put when a count arrives. */}
          {(status !== undefined || !onBack) && (
            <Text variant="overline" tone="muted">
              {status || ' '}
            </Text>
          )}
          <Text variant={variant} heading={1} room={room && onBack && room - BACK_WIDTH}>
            {title}
          </Text>
        </View>
      </View>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingTop: spacing.md,
  },
  lead: { flexDirection: 'row', alignItems: 'center', flexGrow: 1, flexShrink: 1 },
  back: { alignItems: 'center', marginLeft: -spacing.md },
  words: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    maxWidth: '100%',
  },
});
