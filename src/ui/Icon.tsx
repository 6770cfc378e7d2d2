// Icons are decoration: the control that holds one carries the name.
import Feather from '@expo/vector-icons/Feather';

import { useColours } from './styles';
import type { Tone } from './Text';

export type IconName = keyof typeof Feather.glyphMap;

export function Icon({
  name,
  tone = 'ink',
  size = 20,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}) {
  return <Feather aria-hidden name={name} size={size} color={useColours()[tone]} />;
}
