// Chooses the age of the same-age row. Left blank, it returns to the best-covered age.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OLDEST_AGE, readAge, toleranceAt } from '@/lib/trials/sameAge';
import { spacing } from '@/theme';
import { TextBox } from '@/ui/form/TextBox';
import { Text } from '@/ui/Text';
import { useAnnouncement } from '@/ui/useAnnouncement';
import { useLayout } from '@/ui/useLayout';

export function NearDayField({ day, onChange }: { day: number; onChange(day?: number): void }) {
  const { t } = useTranslation();
  const { fontScale } = useLayout();
  const [typed, setTyped] = useState<string | null>(null);
  const isUnreadable = (text: string | null) =>
    Boolean(text?.trim()) && readAge(text ?? '') === undefined;

  const problem = isUnreadable(typed) ? t('trials.dayProblem', { max: OLDEST_AGE }) : undefined;
  useAnnouncement(problem);

  const change = (text: string) => {
    setTyped(text);
    if (!isUnreadable(text)) onChange(readAge(text));
  };
  return (
    <View style={styles.row}>
      <Text variant="smallStrong">{t('trials.dayField')}</Text>
      <View style={{ width: 28 + 52 * fontScale }}>
        <TextBox
          aria-label={t('trials.dayField')}
          value={typed ?? String(day)}
          placeholder={String(day)}
          inputMode="numeric"
          selectTextOnFocus
          isInvalid={isUnreadable(typed)}
          onChangeText={change}
        />
      </View>
      <Text
        variant="caption"
        tone={isUnreadable(typed) ? 'wax' : 'muted'}
        aria-live="polite"
        style={styles.hint}
      >
        {problem ?? t('trials.dayHint', { within: toleranceAt(day) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  hint: { flexGrow: 1, flexBasis: 140 },
});
