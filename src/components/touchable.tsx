import { type ReactElement, use, useRef } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { type HapticFeedback, HapticsContext } from './haptics-context';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'disabled'> {
  /** If it returns a promise, further presses are ignored until the promise settles. */
  onPress: () => unknown;
  isDisabled?: boolean;
  haptic?: HapticFeedback;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a pressed state, haptics and double-tap protection. */
export function Touchable({
  onPress,
  isDisabled = false,
  haptic,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const playHaptic = use(HapticsContext);
  const isPendingRef = useRef(false);

  function handlePress(): void {
    if (isPendingRef.current) return;
    if (haptic) playHaptic(haptic);
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isPendingRef.current = true;
    void result.finally(() => {
      isPendingRef.current = false;
    });
  }

  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
