import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, radii, SCREEN_MARGIN } from '../../src/theme';
import type { DevPhone } from '../dev-phone';
import { DevMenu } from './dev-menu';

/** A tab on the right edge. It is no wider than the screen margin, so it covers no control. */
export function DevMenuHandle({ phone }: { phone: DevPhone }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  if (isOpen) return <DevMenu phone={phone} onClose={() => setIsOpen(false)} />;
  return (
    <Pressable
      role="button"
      aria-label="Developer menu"
      onPress={() => setIsOpen(true)}
      style={styles.target}
    >
      <View style={styles.tab} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: SCREEN_MARGIN,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tab: { width: 5, height: 44, borderRadius: radii.full, backgroundColor: colors.outline },
});
