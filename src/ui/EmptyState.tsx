// Nothing to show: the drawing, a sentence, and a way forward.
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Button, type ButtonProps } from './Button';
import { CheeseWheel } from './CheeseWheel';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ title, message, action }: Props) {
  return (
    <View style={styles.empty}>
      <CheeseWheel />
      <Text variant="heading" heading={2} style={styles.centred}>
        {title}
      </Text>
      <Text tone="muted" style={styles.centred}>
        {message}
      </Text>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xxl },
  centred: { textAlign: 'center', maxWidth: 340 },
});
