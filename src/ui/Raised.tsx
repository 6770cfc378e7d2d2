// Something to press: it stands on a solid shadow and sinks into it.
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { sizes } from '@/theme';

import { themed } from './styles';
import { useTap } from './useTap';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  /** Stays down, as a chosen row does. */
  isSunk?: boolean;
}

export function Raised({ style, isSunk, disabled, onPress, ...rest }: Props) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={useTap(onPress, `${rest['aria-label']} ${rest.accessibilityHint}`)}
      style={({ pressed }) => [
        styles.surface,
        pressed || isSunk || disabled ? styles.sunk : styles.standing,
        style,
      ]}
      {...rest}
    />
  );
}

const useStyles = themed((colour) => ({
  surface: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    borderWidth: sizes.outline,
    borderColor: colour.edge,
    backgroundColor: colour.card,
  },
  standing: { boxShadow: `${sizes.shadow}px ${sizes.shadow}px 0px ${colour.shadow}` },
  sunk: { transform: [{ translateX: 2 }, { translateY: 2 }] },
}));
