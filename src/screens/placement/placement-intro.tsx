import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BedIllustration } from '../../components/bed-illustration';
import { Card } from '../../components/card';
import { ListRow } from '../../components/list-row';
import { Text } from '../../components/text';
import { PLACEMENT_TEST_MS } from '../../domain/placement/placement-schedule';
import { SECOND_MS } from '../../domain/time/units';
import { spacing } from '../../theme';

const ILLUSTRATION_HEIGHT_RATIO = 0.23;

export function PlacementIntro(): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <>
      <View style={styles.hero}>
        <BedIllustration height={height * ILLUSTRATION_HEIGHT_RATIO} />
        <Text role="heading" variant="subtitle" align="center">
          Can your phone feel you move?
        </Text>
        <Text color="secondary" align="center" style={styles.message}>
          It takes {PLACEMENT_TEST_MS / SECOND_MS} seconds, and you don&apos;t need to look at the
          screen.
        </Text>
      </View>
      <Card isList>
        <ListRow
          icon="smartphone"
          title="Put it down and lie still"
          subtitle="On the mattress, where it will be as you sleep"
        />
        <ListRow
          icon="vibrate"
          title="After the first buzz, turn over"
          subtitle="Then turn back, without touching the phone"
        />
        <ListRow icon="check" title="At the second buzz, you're done" />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
  },
  message: { maxWidth: 300 },
});
