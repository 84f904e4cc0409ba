import { createContext, useId, type ReactElement, type Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { size } from '../../theme/tokens';
import type { TapGuard } from '../../utils/tapGuard';
import { useProvided } from '../../utils/useProvided';

export const TapGuardContext = createContext<TapGuard | null>(null);

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
  /** When a finger lands, whether or not a tap follows. */
  onLand?(): void;
  /** What it stands for, where that can change under a finger. The press is then dropped. */
  subject?: string;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** Anything that can be pressed: big enough for a thumb, visibly pressed, and never twice. */
export function Tappable({
  onPress,
  onLand,
  subject,
  style,
  pressedStyle,
  ...rest
}: TappableProps): ReactElement {
  const guard = useProvided(TapGuardContext);
  const target = `${useId()} ${subject ?? rest.testID}`;
  const pressedLook = pressedStyle === undefined ? styles.pressed : pressedStyle;
  return (
    <Pressable
      role="button"
      {...rest}
      onStartShouldSetResponderCapture={({ nativeEvent }) => {
        guard.touch(target, nativeEvent);
        onLand?.();
        return false;
      }}
      onPress={event => {
        // A press by a keyboard or a screen reader has no place, and no touch to judge.
        if (!event.nativeEvent?.pageX || guard.release(target)) {
          onPress();
        }
      }}
      style={({ pressed }) => [styles.target, style, pressed && pressedLook]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch },
  pressed: { opacity: 0.6 },
});
