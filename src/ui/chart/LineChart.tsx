// Lines through real points, on two linear axes. A screen reader gets `label` instead.
import maxBy from 'lodash/maxBy';
import { useState } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Path, Rect, Text as SvgText } from 'react-native-svg';

import { fonts, textStyles } from '@/theme';

import { useColours } from '../styles';
import { useLayout } from '../useLayout';
import { Marks } from './Marks';
import {
  type Axis,
  type Domain,
  domainFor,
  extentOf,
  linear,
  roundTicks,
  spreadOut,
} from './scale';

export interface Point {
  x: number;
  y: number;
}

export interface Series {
  /** Chooses the colour and the mark. */
  index: number;
  lines: Point[][];
  /** Drawn after its last point. */
  letter?: string;
  isDimmed?: boolean;
}

interface Props {
  label: string;
  series: Series[];
  /** Values to label along the bottom; the first and last are the axis's ends. */
  xTicks: number[];
  formatX(x: number): string;
  formatY(y: number): string;
  /** Dashed: a band between two values, or a line at one. */
  target?: number[];
  yAxis?: Axis;
  height?: number;
}

const MOST_MARKS = 60;
/** A line too dense for marks is drawn lighter, so that the target shows through it. */
const DENSE_OPACITY = 0.5;
const EDGE = 12;

export function LineChart({
  label,
  series,
  xTicks,
  formatX,
  formatY,
  target = [],
  yAxis,
  height = 220,
}: Props) {
  const colour = useColours();
  const [width, setWidth] = useState(0);
  const fontSize = textStyles.caption.fontSize * Math.min(useLayout().fontScale, 1.3);
  const type = { fontSize, fontFamily: textStyles.caption.fontFamily, fill: colour.muted };

  const values = series.flatMap(({ lines }) => lines.flat().map((point) => point.y));
  const yTicks = roundTicks(domainFor([...values, ...target], yAxis), 4);
  const left = EDGE + 0.56 * fontSize * Math.max(...yTicks.map((tick) => formatY(tick).length));
  const right = Math.max(width - 1.5 * fontSize, left);
  const x = linear(extentOf(xTicks), left, right);
  const y = linear(extentOf(yTicks), height - 2 * fontSize - 4, EDGE);
  const [bandTop, bandBottom]: Domain = extentOf(target.map(y));

  const place = (point: Point) => ({ x: +x(point.x).toFixed(1), y: +y(point.y).toFixed(1) });
  const ends = series.flatMap(({ index, letter, lines }) => {
    const last = maxBy(lines.flat(), 'x');
    return letter && last ? { ...place(last), index, letter } : [];
  });
  // A long label at either end is tucked inside the chart.
  const anchor = (tick: number) => {
    if (formatX(tick).length <= 3) return 'middle';
    return tick === xTicks[0] ? 'start' : tick === xTicks.at(-1) ? 'end' : 'middle';
  };

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height, overflow: 'hidden' }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {target.length > 1 && (
            <Rect
              x={left}
              y={bandTop}
              width={right - left}
              height={bandBottom - bandTop}
              fill={colour.marked}
            />
          )}
          {yTicks.map((tick, index) => (
            <G key={index}>
              <Line x1={left} x2={right} y1={y(tick)} y2={y(tick)} stroke={colour.rule} />
              <SvgText {...type} x={left - 8} y={y(tick) + fontSize / 3} textAnchor="end">
                {formatY(tick)}
              </SvgText>
            </G>
          ))}
          {xTicks.map((tick, index) => (
            <SvgText key={index} {...type} x={x(tick)} y={height - 6} textAnchor={anchor(tick)}>
              {formatX(tick)}
            </SvgText>
          ))}
          {series.map(({ index, lines, isDimmed }) => {
            const placed = lines.map((line) => line.map(place));
            const path = placed.map((line) => `M${line.map((at) => `${at.x} ${at.y}`).join('L')}`);
            const marked = placed.filter((line) => line.length <= MOST_MARKS).flat();
            return (
              <G key={index} opacity={isDimmed ? 0.14 : 1}>
                <Path
                  d={path.join('')}
                  fill="none"
                  stroke={colour.series[index]}
                  strokeOpacity={marked.length > 0 ? 1 : DENSE_OPACITY}
                  strokeWidth={1.75}
                  strokeLinejoin="round"
                />
                <Marks series={index} at={marked} radius={3} />
              </G>
            );
          })}
          {spreadOut(ends, fontSize, height - 2 * fontSize - 4).map((end) => (
            <SvgText
              key={end.index}
              {...type}
              fontFamily={fonts.strong}
              fill={colour.series[end.index]}
              x={end.x + 7}
              y={end.y + fontSize / 3}
            >
              {end.letter}
            </SvgText>
          ))}
          {target.map((value, index) => (
            <Line
              key={index}
              x1={left}
              x2={right}
              y1={y(value)}
              y2={y(value)}
              stroke={colour.ink}
              strokeWidth={1.5}
              strokeDasharray="6 5"
            />
          ))}
        </Svg>
      )}
    </View>
  );
}
