import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { colors, COMPACT_FONT_SCALE, radii, spacing } from '../../theme';

interface SwipeToDeleteProps {
  children: ReactNode;
  /** True from the start of a swipe until the row closes. */
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  onDelete: () => unknown;
}

/** A swipe to the left reveals a Delete button beside `children`. */
export function SwipeToDelete({
  children,
  isOpen,
  onOpenChange,
  onDelete,
}: SwipeToDeleteProps): ReactElement {
  return (
    <ReanimatedSwipeable
      overshootRight={false}
      containerStyle={styles.container}
      onSwipeableOpenStartDrag={() => onOpenChange(true)}
      onSwipeableWillClose={() => onOpenChange(false)}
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
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  // Lets the card slide through the screen margin.
  container: { overflow: 'visible' },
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
