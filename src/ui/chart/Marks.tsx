// Ten marks that tell series apart without their colours: five shapes, solid and then hollow.
import { Path } from 'react-native-svg';

import { useColours } from '../styles';

const SHAPES = [
  (r: number) => `m${-r} 0a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`,
  (r: number) => `m${-0.9 * r} ${-0.9 * r}h${1.8 * r}v${1.8 * r}h${-1.8 * r}z`,
  (r: number) => `m0 ${-r}l${r} ${1.8 * r}h${-2 * r}z`,
  (r: number) =>
    `m0 ${-1.2 * r}l${1.1 * r} ${1.2 * r}l${-1.1 * r} ${1.2 * r}l${-1.1 * r} ${-1.2 * r}z`,
  (r: number) => `m0 ${r}l${r} ${-1.8 * r}h${-2 * r}z`,
];

interface MarksProps {
  series: number;
  at: { x: number; y: number }[];
  radius: number;
}

/** Drawn inside an Svg, all as one path. */
export function Marks({ series, at, radius }: MarksProps) {
  const colour = useColours();
  const shape = SHAPES[series % SHAPES.length]?.(radius);
  return (
    <Path
      d={at.map(({ x, y }) => `M${x} ${y}${shape}`).join('')}
      fill={series < SHAPES.length ? colour.series[series] : colour.card}
      stroke={colour.series[series]}
      strokeWidth={1.75}
      strokeLinejoin="round"
    />
  );
}
