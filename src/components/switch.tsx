import { type ReactElement, use } from 'react';
import { Switch as NativeSwitch } from 'react-native';

import { type Accent, colors } from '../theme';
import { HapticsContext } from './haptics-context';

export interface SwitchProps {
  /** The accessible name. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  accent?: Accent;
  isDisabled?: boolean;
}

export function Switch({
  label,
  isOn,
  onChange,
  accent = 'nap',
  isDisabled,
}: SwitchProps): ReactElement {
  const playHaptic = use(HapticsContext);
  return (
    <NativeSwitch
      accessible
      // Unlike View, Switch passes its props to the native view without translating `aria-*`.
      accessibilityLabel={label}
      accessibilityState={{ checked: isOn }}
      value={isOn}
      disabled={isDisabled}
      onValueChange={(nextValue) => {
        playHaptic('selection');
        onChange(nextValue);
      }}
      hitSlop={10}
      trackColor={{ false: colors.raised, true: colors[accent] }}
      thumbColor={isOn ? colors.primary : colors.tertiary}
      ios_backgroundColor={colors.raised}
    />
  );
}
