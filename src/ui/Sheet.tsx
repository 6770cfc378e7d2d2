// The frame of every editor: a bottom sheet on a narrow window, a centred panel on a wide one.
import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { corners, sizes, spacing } from '@/theme';

import { DialogHost } from './Dialogs';
import { Icon } from './Icon';
import { KeyboardScroll } from './KeyboardScroll';
import { Overlay } from './Overlay';
import { themed } from './styles';
import { Text } from './Text';
import { Touch } from './Touch';
import { useLayout } from './useLayout';
import { useReducedMotion } from './useReducedMotion';
import { useTap } from './useTap';

const RISE = { distance: 40, duration: 160 };

/** With less height than this above the keyboard, as on a sideways phone, only the fields show. */
const LEAST_HEIGHT = 230;

const CrampedContext = createContext(false);

function useRise(): Animated.Value {
  const isReduced = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(isReduced ? 0 : RISE.distance));
  useEffect(() => {
    Animated.timing(offset, {
      toValue: 0,
      duration: RISE.duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [offset]);
  return offset;
}

export interface SheetProps {
  title: string;
  status?: string;
  /** It takes all the height that there is, as a long list needs. */
  isTall?: boolean;
  /** To an earlier step in the same sheet. */
  onBack?(): void;
  onClose(): void;
  children: ReactNode;
}

export function Sheet({ title, status, isTall, onBack, onClose, children }: SheetProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [isCramped, setIsCramped] = useState(false);
  const translateY = useRise();
  const clearance = { paddingTop: top + spacing.sm, paddingLeft: left, paddingRight: right };
  return (
    <Overlay label={title} onDismiss={onBack ?? onClose}>
      <DialogHost>
        <View
          style={styles.backdrop}
          onStartShouldSetResponder={() => true}
          onResponderRelease={useTap(onClose)}
        />
        {/* Android draws edge to edge, so it needs the padding as much as iOS does. */}
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottom}
          style={[styles.window, clearance]}
        >
          <View
            style={[styles.stage, isWide && styles.centred]}
            onLayout={({ nativeEvent }) => setIsCramped(nativeEvent.layout.height < LEAST_HEIGHT)}
          >
            <Animated.View
              style={[
                styles.panel,
                isTall && styles.fill,
                isWide
                  ? [styles.floating, { marginBottom: bottom + spacing.sm }]
                  : { paddingBottom: bottom },
                { transform: [{ translateY }] },
              ]}
            >
              <View style={[styles.top, isCramped && styles.hidden]}>
                {onBack && (
                  <Touch aria-label={t('common.back')} onPress={onBack} style={styles.back}>
                    <Icon name="arrow-left" size={24} />
                  </Touch>
                )}
                <View style={styles.fill}>
                  {status && (
                    <Text variant="overline" tone="muted">
                      {status}
                    </Text>
                  )}
                  <Text variant="heading" heading={1}>
                    {title}
                  </Text>
                </View>
                <Touch aria-label={t('common.close')} onPress={onClose} style={styles.close}>
                  <Icon name="x" size={24} />
                </Touch>
              </View>
              <CrampedContext value={isCramped}>{children}</CrampedContext>
            </Animated.View>
          </View>
        </KeyboardAvoidingView>
      </DialogHost>
    </Overlay>
  );
}

/** The sheet's scrolling content, with `footer` pinned below it and above the keyboard. */
export function SheetBody({
  footer,
  isList,
  children,
}: {
  footer?: ReactNode;
  isList?: boolean;
  children: ReactNode;
}) {
  const styles = useStyles();
  const isCramped = use(CrampedContext);
  return (
    <>
      {isList ? (
        <View style={styles.list}>{children}</View>
      ) : (
        <KeyboardScroll style={styles.scroll} contentContainerStyle={styles.content}>
          {children}
        </KeyboardScroll>
      )}
      {footer && <View style={[styles.footer, isCramped && styles.hidden]}>{footer}</View>}
    </>
  );
}

const useStyles = themed((colour) => ({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colour.backdrop },
  window: { flex: 1, pointerEvents: 'box-none' },
  hidden: { display: 'none' },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centred: { justifyContent: 'center' },
  panel: {
    width: '100%',
    flexShrink: 1,
    borderTopLeftRadius: corners.sheet,
    borderTopRightRadius: corners.sheet,
    borderWidth: sizes.outline,
    borderBottomWidth: 0,
    borderColor: colour.edge,
    backgroundColor: colour.page,
  },
  floating: {
    maxWidth: sizes.column,
    borderRadius: corners.sheet,
    borderBottomWidth: sizes.outline,
  },
  top: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.xl, padding: spacing.sm },
  fill: { flex: 1 },
  back: { alignItems: 'center', marginLeft: -spacing.md },
  list: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  close: { alignItems: 'center' },
  scroll: { flexGrow: 0, flexShrink: 1 },
  content: { gap: spacing.lg, padding: spacing.xl, paddingTop: spacing.xs },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colour.rule,
  },
}));
