import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { size } from '../../theme/tokens';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
}

/** Anything that can be pressed: big enough for a thumb, and visibly pressed. */
export function Tappable({
  style,
  pressedStyle = styles.pressed,
  ...rest
}: TappableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...rest}
      style={({ pressed }) => [styles.target, style, pressed && pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch },
  pressed: { opacity: 0.6 },
});
