// A scrolling screen: one centred column, or on a wide window two.
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { Header, type HeaderProps } from './Header';
import { KeyboardScroll } from './KeyboardScroll';
import { themed } from './styles';
import { useLayout } from './useLayout';

interface Props extends HeaderProps {
  children: ReactNode;
  /** Cards that follow the others, or stand beside them where there is room. */
  aside?: ReactNode;
  /** No list stands beside it, so there is room sooner. */
  hasWholeWidth?: boolean;
}

export function Page({ children, aside, hasWholeWidth, ...header }: Props) {
  const styles = useStyles();
  const { hasTwoColumns, width, fontScale } = useLayout();
  const isSplit = hasWholeWidth
    ? width >= sizes.twoPanes * fontScale
    : hasTwoColumns && aside !== undefined;
  const column = [styles.column, isSplit && styles.half];
  return (
    <KeyboardScroll
      tabIndex={0}
      style={styles.page}
      contentContainerStyle={[styles.content, isSplit && styles.wide]}
    >
      <Header {...header} />
      <View style={[styles.column, isSplit && styles.split]}>
        <View style={column}>{children}</View>
        {aside && <View style={column}>{aside}</View>}
      </View>
    </KeyboardScroll>
  );
}

const useStyles = themed((colour) => ({
  page: { flex: 1, backgroundColor: colour.page },
  content: {
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    // Room to scroll the last control clear of a toast.
    paddingBottom: sizes.target + spacing.xxl,
  },
  wide: { maxWidth: sizes.twoColumns },
  column: { gap: spacing.md },
  split: { flexDirection: 'row', alignItems: 'flex-start' },
  half: { flex: 1 },
}));
