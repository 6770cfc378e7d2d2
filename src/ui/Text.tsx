// The only text component. It follows the system's text size, and keeps a unit with its number.
import clamp from 'lodash/clamp';
import mapValues from 'lodash/mapValues';
import { Children } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

import { type Colours, mostTextScale, textStyles, type TextVariant } from '@/theme';

import { themed } from './styles';
import { scalable } from './textSize';
import { longestWordWidth, withUnitsAttached } from './words';

export type Tone = Exclude<keyof Colours, 'series'>;

interface Props extends Omit<TextProps, 'maxFontSizeMultiplier'> {
  variant?: TextVariant;
  tone?: Tone;
  /** Makes it a heading of this level for a screen reader. */
  heading?: 1 | 2;
  /** The width of a column that cannot give way. Large text stops growing before a word breaks. */
  room?: number;
}

const variants = StyleSheet.create(
  mapValues(textStyles, (type, variant) => scalable(type, mostTextScale[variant as TextVariant]))
);

// Even one long word gives way and wraps, rather than push its neighbours off the screen.
const { yielding } = StyleSheet.create({ yielding: { flexShrink: 1, minWidth: 0 } });

// In a sheet, so that a browser does not parse a colour for every piece of text.
const useTones = themed(({ series: _, ...tones }) => mapValues(tones, (color) => ({ color })));

export function Text(props: Props) {
  const { variant = 'body', tone = 'ink', heading, room, style, children, ...rest } = props;
  const tones = useTones();
  const mostScale = room
    ? clamp(
        room / longestWordWidth(String(children), variant),
        1,
        mostTextScale[variant] ?? Infinity
      )
    : mostTextScale[variant];
  const type = room ? scalable(textStyles[variant], mostScale) : variants[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={mostScale}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      style={[type, yielding, tones[tone], style]}
      {...rest}
    >
      {Children.map(children, (child) =>
        typeof child === 'string' ? withUnitsAttached(child) : child
      )}
    </NativeText>
  );
}
