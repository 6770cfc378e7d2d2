// Next or Done above the iOS keyboard, for a field whose own return key starts a new line.
import { useTranslation } from 'react-i18next';
import { InputAccessoryView, StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { useColours } from '../styles';
import { Text } from '../Text';
import { Touch } from '../Touch';

interface Props {
  /** The field's `inputAccessoryViewID`. */
  id: string;
  action: 'next' | 'done';
  onPress(): void;
}

export function KeyboardBar({ id, action, onPress }: Props) {
  const { t } = useTranslation();
  return (
    <InputAccessoryView nativeID={id} backgroundColor={useColours().card}>
      <Touch onPress={onPress} style={styles.key}>
        <Text variant="strong">{t(`keyboard.${action}`)}</Text>
      </Touch>
    </InputAccessoryView>
  );
}

const styles = StyleSheet.create({ key: { alignSelf: 'flex-end', paddingHorizontal: spacing.xl } });
