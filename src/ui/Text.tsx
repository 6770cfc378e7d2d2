// The only text component. It follows the system's text size.
import mapValues from 'lodash/mapValues';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

import { type Colours, textStyles } from '@/theme';

import { themed } from './styles';

export type Tone = Exclude<keyof Colours, 'series'>;
type Variant = keyof typeof textStyles;

interface Props extends TextProps {
  variant?: Variant;
  tone?: Tone;
  /** Makes it a heading of this level for a screen reader. */
  heading?: 1 | 2;
}

const variants = StyleSheet.create({ ...textStyles });

// These would not fit the screen at twice their size. All but the tab label are large already.
const MOST_SCALE: Partial<Record<Variant, number>> = { title: 1.4, figureHuge: 1.2, tab: 1.3 };

// Even one long word gives way and wraps, rather than push its neighbours off the screen.
const { yielding } = StyleSheet.create({ yielding: { flexShrink: 1, minWidth: 0 } });

// In a sheet, so that a browser does not parse a colour for every piece of text.
const useTones = themed(({ series: _, ...tones }) => mapValues(tones, (color) => ({ color })));

export function Text({ variant = 'body', tone = 'ink', heading, style, ...rest }: Props) {
  const tones = useTones();
  return (
    <NativeText
      maxFontSizeMultiplier={MOST_SCALE[variant]}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      style={[variants[variant], yielding, tones[tone], style]}
      {...rest}
    />
  );
}
