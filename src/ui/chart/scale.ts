// Axes: round values to label, and the mapping from values to points on the screen.
import clamp from 'lodash/clamp';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

export type Domain = [low: number, high: number];

export function extentOf(values: number[]): Domain {
  return values.reduce<Domain>(
    ([low, high], value) => [Math.min(low, value), Math.max(high, value)],
    [Infinity, -Infinity]
  );
}

export interface Axis {
  /** So that a small wobble looks small. */
  leastSpan?: number;
  limits?: Domain;
}

/** An import may hold any number, and near the largest the arithmetic would overflow. */
const DRAWABLE: Domain = [-1e9, 1e9];

export function domainFor(
  values: number[],
  { leastSpan = 0, limits = DRAWABLE }: Axis = {}
): Domain {
  const [low, high] = extentOf(values.map((value) => clamp(value, ...limits)));
  if (high - low >= leastSpan) return [low, high];
  const start = clamp((low + high - leastSpan) / 2, limits[0], limits[1] - leastSpan);
  return [start, start + leastSpan];
}

/** Round values that enclose the domain, in at most about `steps` steps. */
export function roundTicks([low, high]: Domain, steps: number, smallestStep = 0.1): number[] {
  const rough = Math.max((high - low) / steps, smallestStep);
  const magnitude = 10 ** Math.floor(Math.log10(rough));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= rough) ?? 10);
  const first = Math.floor(low / step);
  const count = Math.min(Math.max(Math.ceil(high / step) - first, 1), 2 * steps);
  return range(count + 1).map((index) => Number(((first + index) * step).toPrecision(12)));
}

/** Moves labels of this size down, or at the `floor` to the left, until none lies on another. */
export function spreadOut<Label extends { x: number; y: number }>(
  labels: Label[],
  size: number,
  floor: number
): Label[] {
  const placed: Label[] = [];
  for (const label of sortBy(labels, 'y')) {
    const at = { ...label };
    while (placed.some(({ x, y }) => Math.abs(x - at.x) < size && Math.abs(y - at.y) < size)) {
      if (at.y < floor) at.y += 1;
      else at.x -= 1;
    }
    placed.push(at);
  }
  return placed;
}

export const linear =
  ([low, high]: Domain, from: number, to: number) =>
  (value: number): number =>
    high === low
      ? (from + to) / 2
      : from + ((clamp(value, low, high) - low) / (high - low)) * (to - from);
