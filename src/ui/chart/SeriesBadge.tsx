// A series' letter on a disc of its colour.
import { StyleSheet, View } from 'react-native';

import { corners } from '@/theme';
import { useColours } from '@/ui/styles';
import { Text } from '@/ui/Text';
import { useFontScale } from '@/ui/textSize';

export function SeriesBadge({ index, letter }: { index: number; letter: string }) {
  const colour = useColours();
  const size = 26 * useFontScale();
  const disc = {
    width: size,
    height: size,
    backgroundColor: colour.series[index],
    borderColor: colour.onFill,
  };
  return (
    <View style={[styles.badge, disc]}>
      <Text variant="smallStrong" tone="card">
        {letter}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.round,
    borderWidth: 1,
  },
});
