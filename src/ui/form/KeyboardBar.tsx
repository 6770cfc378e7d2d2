// Done and Next above an iOS keyboard that has no key for them: a number pad, or that of a field
// whose return key starts a new line. The system's own bar goes missing from a recycled field.
import { useTranslation } from 'react-i18next';
import { InputAccessoryView, Keyboard, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { useColours } from '../styles';
import { Text } from '../Text';
import { Touch } from '../Touch';

interface Props {
  /** The field's `inputAccessoryViewID`. */
  id: string;
  onNext?(): void;
}

export function KeyboardBar({ id, onNext }: Props) {
  const { t } = useTranslation();
  return (
    <InputAccessoryView nativeID={id} backgroundColor={useColours().card}>
      <View style={styles.bar}>
        <Touch onPress={() => Keyboard.dismiss()} style={styles.key}>
          <Text variant={onNext ? 'body' : 'strong'}>{t('keyboard.done')}</Text>
        </Touch>
        {onNext && (
          <Touch sharedId="next" onPress={onNext} style={styles.key}>
            <Text variant="strong">{t('keyboard.next')}</Text>
          </Touch>
        )}
      </View>
    </InputAccessoryView>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'flex-end' },
  key: { paddingHorizontal: spacing.xl },
});
