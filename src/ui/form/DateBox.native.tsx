// A day, or a day and a time, through the system's picker: a dialog on Android, and on iOS a
// calendar or wheel in a panel of its own. The picker is told that it is in UTC, so the
// digits pass through it unchanged whatever the phone's zone.
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { formatDay } from '@/lib/days';
import { spacing } from '@/theme';

import { Icon } from '../Icon';
import { useColours } from '../styles';
import { Text } from '../Text';
import { Touch } from '../Touch';
import type { DateBoxProps } from './DateBox';
import { PickerPanel } from './PickerPanel';
import { useWellStyles } from './TextBox';

type Mode = 'date' | 'time';

const IOS_DISPLAY = { date: 'inline', time: 'spinner' } as const;

export function DateBox({ label, value, hasTime, isInvalid, onChange }: DateBoxProps) {
  const { t } = useTranslation();
  const wellStyles = useWellStyles();
  const colour = useColours();
  const [open, setOpen] = useState<Mode | null>(null);
  const [day = '', time = '12:00'] = value.split('T');

  const pickerFor = (mode: Mode) => ({
    mode,
    value: new Date(`${day}T${time}:00.000Z`),
    timeZoneName: 'UTC',
    onValueChange(_: unknown, picked: Date) {
      const iso = picked.toISOString();
      const [nextDay, nextTime] =
        mode === 'date' ? [iso.slice(0, 10), time] : [day, iso.slice(11, 16)];
      onChange(hasTime ? `${nextDay}T${nextTime}` : nextDay);
    },
  });

  const show = (mode: Mode) => {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open(pickerFor(mode));
    else setOpen(mode);
  };

  const opener = (mode: Mode, name: string, shown: string) => (
    <Touch
      aria-label={`${name}, ${shown}`}
      onPress={() => show(mode)}
      style={[wellStyles.well, styles.opener, isInvalid && wellStyles.invalid]}
    >
      <Text>{shown}</Text>
      <Icon name={mode === 'date' ? 'calendar' : 'clock'} tone="muted" />
    </Touch>
  );

  return (
    <>
      <View style={styles.row}>
        {opener('date', label, formatDay(day))}
        {hasTime && opener('time', t('common.timeOfDay'), time)}
      </View>
      {open && (
        <PickerPanel title={label} onClose={() => setOpen(null)}>
          <DateTimePicker
            {...pickerFor(open)}
            display={IOS_DISPLAY[open]}
            accentColor={colour.cellar}
          />
        </PickerPanel>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  opener: { flexGrow: 1, justifyContent: 'space-between' },
});
