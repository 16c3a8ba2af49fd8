import { type ReactElement, use } from 'react';
import { Platform, Pressable, StyleSheet, Switch as NativeSwitch, View } from 'react-native';

import { type Accent, colors, MIN_TOUCH_SIZE, spacing } from '../theme';
import { HapticsContext } from './haptics-context';

export interface SwitchProps {
  /** The accessible name. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  accent?: Accent;
}

export function Switch({ label, isOn, onChange, accent = 'nap' }: SwitchProps): ReactElement {
  const playHaptic = use(HapticsContext);
  // Android's thumb overhangs its track, so a black one would merge with the card behind it.
  const onThumbColor = Platform.OS === 'android' ? colors[accent] : colors.onAccent;

  function changeValue(nextIsOn: boolean): void {
    playHaptic('selection');
    onChange(nextIsOn);
  }

  // The wrapper also centers the switch in a row: on iOS, it sets its own `alignSelf` to the start.
  return (
    <View style={styles.target}>
      {/* The native switch ignores `hitSlop`, so this takes the touches around it. */}
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={() => changeValue(!isOn)}
        style={StyleSheet.absoluteFill}
      />
      <NativeSwitch
        accessible
        // Unlike View, Switch passes its props to the native view without translating `aria-*`.
        accessibilityLabel={label}
        accessibilityState={{ checked: isOn }}
        value={isOn}
        onValueChange={changeValue}
        trackColor={{ false: colors.raised, true: colors[accent] }}
        thumbColor={isOn ? onThumbColor : colors.tertiary}
        ios_backgroundColor={colors.raised}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the touch target from adding to the row's size.
  target: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    margin: -spacing.sm,
  },
});
