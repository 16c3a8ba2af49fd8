import type { ReactElement } from 'react';

import { Text } from '../../components/text';
import { useServices } from '../../hooks/use-services';
import { COMPACT_FONT_SCALE } from '../../theme';

/** An iPhone rings at its media volume, and stops sensing when it is locked. */
export function VolumeReminder(): ReactElement | null {
  if (useServices().platform !== 'ios') return null;
  return (
    <Text
      variant="caption"
      color="tertiary"
      align="center"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
    >
      Keep the volume up and the screen on
    </Text>
  );
}

export function SilentSwitchReminder(): ReactElement | null {
  if (useServices().platform !== 'ios') return null;
  return (
    <Text variant="caption" color="tertiary" align="center">
      If you lock your iPhone or close the app, tracking stops and the silent switch mutes the
      alarm.
    </Text>
  );
}
