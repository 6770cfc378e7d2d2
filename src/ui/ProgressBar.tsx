import { ActivityIndicator, View } from 'react-native';

import { corners, sizes, spacing } from '@/theme';

import { themed, useColours } from './styles';
import { Text } from './Text';

/** Without `done`, it only shows that work is going on. */
export function ProgressBar({ label, done }: { label: string; done?: number }) {
  const styles = useStyles();
  const colour = useColours();
  const percent = done === undefined ? undefined : Math.round(Math.min(done, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <Text variant="strong">{label}</Text>
      {percent === undefined ? (
        <ActivityIndicator aria-hidden color={colour.ink} />
      ) : (
        <View style={styles.track}>
          <View style={[styles.done, { width: `${percent}%` }]} />
        </View>
      )}
    </View>
  );
}

const useStyles = themed((colour) => ({
  progress: { gap: spacing.sm },
  track: {
    height: 18,
    overflow: 'hidden',
    borderRadius: corners.round,
    borderWidth: sizes.outline,
    borderColor: colour.edge,
    backgroundColor: colour.well,
  },
  done: { flex: 1, backgroundColor: colour.annatto },
}));
