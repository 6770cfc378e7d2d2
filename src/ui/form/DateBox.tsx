// A day, or a day and a time, in a browser. The native picker draws nothing on web.
import { useColorScheme } from 'react-native';

import { corners, sizes, spacing, textStyles } from '@/theme';

import { useColours } from '../styles';
import { scalable } from '../textSize';

export interface DateBoxProps {
  label: string;
  /** "2027-01-06", or with a time "2027-01-06T08:00". Empty while it is incomplete. */
  value: string;
  hasTime: boolean;
  isInvalid: boolean;
  onChange(value: string): void;
  onSubmit(): void;
}

export function DateBox({ label, value, hasTime, isInvalid, onChange, onSubmit }: DateBoxProps) {
  const colour = useColours();
  return (
    <input
      type={hasTime ? 'datetime-local' : 'date'}
      aria-label={label}
      aria-invalid={isInvalid}
      value={value}
      max={hasTime ? '9999-12-31T23:59' : '9999-12-31'}
      onChange={(event) => onChange(event.target.value)}
      onKeyDown={(event) => event.key === 'Enter' && onSubmit()}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: sizes.target + 2 * sizes.outline,
        padding: `0 ${spacing.md}px`,
        border: `${sizes.outline}px solid ${isInvalid ? colour.wax : colour.fieldEdge}`,
        borderRadius: corners.field,
        background: colour.well,
        color: colour.ink,
        colorScheme: useColorScheme() === 'dark' ? 'dark' : 'light',
        fontFamily: textStyles.body.fontFamily,
        fontSize: scalable(textStyles.body).fontSize,
      }}
    />
  );
}
