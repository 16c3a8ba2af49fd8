import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { colors, COMPACT_FONT_SCALE, radii, spacing } from '../../theme';

interface SwipeToDeleteProps {
  children: ReactNode;
  onDelete: () => unknown;
}

/** A swipe to the left reveals a Delete button beside `children`. */
export function SwipeToDelete({ children, onDelete }: SwipeToDeleteProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <ReanimatedSwipeable
      overshootRight={false}
      containerStyle={styles.container}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
      renderRightActions={() => (
        <Touchable
          aria-label="Delete"
          aria-hidden={!isOpen}
          onPress={onDelete}
          style={styles.button}
        >
          <Icon name="trash-2" color="onAccent" />
          <Text variant="secondary" color="onAccent" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            Delete
          </Text>
        </Touchable>
      )}
    >
      {/* The end of a swipe must not count as a press on `children`. */}
      <View style={isOpen && styles.inert}>{children}</View>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  // Lets the card slide through the screen margin.
  container: { overflow: 'visible' },
  inert: { pointerEvents: 'none' },
  button: {
    width: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginLeft: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.negative,
  },
});
