// Holds an iOS date picker at the foot of the window. The calendar needs about the whole width of
// a phone, which no field in a sheet has.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { corners, spacing } from '@/theme';
import { useTap } from '@/ui/useTap';

import { Button } from '../Button';
import { themed } from '../styles';
import { Text } from '../Text';

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
}

export function PickerPanel({ title, onClose, children }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <View style={[styles.stage, { paddingTop: top }]} onAccessibilityEscape={onClose}>
        <Pressable aria-hidden onPress={useTap(onClose)} style={StyleSheet.absoluteFill} />
        <View style={[styles.panel, { paddingBottom: bottom }]}>
          <View style={styles.top}>
            <Text variant="heading" heading={2}>
              {title}
            </Text>
            <Button label={t('keyboard.done')} look="main" onPress={onClose} />
          </View>
          <ScrollView bounces={false} contentContainerStyle={styles.picker}>
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = themed((colour) => ({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colour.backdrop,
  },
  panel: {
    width: '100%',
    maxWidth: 440,
    flexShrink: 1,
    borderTopLeftRadius: corners.sheet,
    borderTopRightRadius: corners.sheet,
    backgroundColor: colour.card,
  },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
  picker: { alignItems: 'center' },
}));
