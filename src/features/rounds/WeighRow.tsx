// One wheel in a weighing round: its last mass, its field, and its change as that is typed.
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RoundWheel } from '@/db/rounds';
import { formatNearDay } from '@/lib/days';
import { UNITS } from '@/lib/entities';
import { grams, percentChange } from '@/lib/figures';
import type { Problems } from '@/lib/problems';
import { questionWeighing } from '@/lib/questions';
import { readNumber } from '@/lib/typedNumber';
import { changeOf } from '@/lib/weightChange';
import { useToday } from '@/state/today';
import { spacing } from '@/theme';
import { TextBox, type TextBoxProps } from '@/ui/form/TextBox';
import { Text } from '@/ui/Text';
import { useFontScale } from '@/ui/textSize';

import { massKeyOf, massPathOf, type WeighValues } from './weighValues';

export function WeighRow({ wheel, ...input }: { wheel: RoundWheel } & TextBoxProps) {
  const { t } = useTranslation();
  const today = useToday();
  const fontScale = useFontScale();
  const { values, errors, setFieldValue } = useFormikContext<WeighValues>();
  const { id, label, originalMassG, lastWeighing: last } = wheel;
  const typed = values.masses[massKeyOf(id)] ?? '';
  const error = (errors as Problems)[massPathOf(id)];
  const read = readNumber(typed, 'g');
  const massG = read.problem === undefined && read.value;

  return (
    <View style={styles.row}>
      <View style={[styles.words, { flexBasis: 96 * fontScale }]}>
        <View style={styles.top}>
          <Text variant="strong">{label}</Text>
          {massG ? (
            <Text
              variant="figureSmall"
              tone={questionWeighing(wheel, massG).length > 0 ? 'wax' : 'ink'}
            >
              {percentChange(changeOf({ originalMassG, massG }).pct)}
            </Text>
          ) : null}
        </View>
        <Text variant="small" tone="muted">
          {last
            ? t('rounds.lastMass', { mass: grams(last.massG), day: formatNearDay(last.at, today) })
            : t('wheels.whenFormed', { original: grams(originalMassG) })}
        </Text>
      </View>

      <View style={{ width: 44 + 52 * fontScale, marginLeft: 'auto' }}>
        <TextBox
          {...input}
          aria-label={t('rounds.massOf', { label })}
          accessibilityHint={error}
          inputMode="decimal"
          value={typed}
          onChangeText={(text) => void setFieldValue(massPathOf(id), text)}
          isInvalid={error !== undefined}
          trailing={
            <Text tone="muted" aria-hidden>
              {UNITS.massG}
            </Text>
          }
        />
      </View>
      {error && (
        <Text variant="smallStrong" tone="wax" role="alert" style={styles.error}>
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  words: { flexGrow: 1, flexShrink: 1 },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  error: { width: '100%' },
});
