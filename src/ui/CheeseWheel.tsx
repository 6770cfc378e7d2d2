// The app's drawing: a wheel with a wedge cut out. assets/ holds the same picture as the icon.
import { View } from 'react-native';
import Svg, { Ellipse, G, Path } from 'react-native-svg';

import { useColours } from './styles';

export function CheeseWheel({ width = 144 }: { width?: number }) {
  const colour = useColours();
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.75} viewBox="0 0 160 120">
        <G stroke={colour.onFill} strokeWidth={3.5} strokeLinejoin="round">
          <Path d="M80 42 L143 55 V89 L80 76 Z" fill={colour.cream} />
          <Path d="M10 42 V76 A70 30 0 0 0 92 105.5 V71.5 Z" fill={colour.annatto} />
          <Path d="M143 55 A70 30 0 0 0 150 42 V76 A70 30 0 0 1 143 89 Z" fill={colour.annatto} />
          <Path d="M80 42 L92 71.5 A70 30 0 1 1 143 55 Z" fill={colour.rind} />
        </G>
        <G fill={colour.onFill}>
          <Ellipse cx={106} cy={60} rx={3.5} ry={4} />
          <Ellipse cx={128} cy={73} rx={4.5} ry={5} />
          <Ellipse cx={112} cy={73} rx={2} ry={2.4} />
        </G>
        <Path
          d="M30 40 A50 19 0 0 1 72 23"
          stroke={colour.cream}
          strokeWidth={4}
          strokeLinecap="round"
          fill="none"
        />
      </Svg>
    </View>
  );
}
