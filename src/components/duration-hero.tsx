import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDuration } from '../domain/time/format-duration';
import { fonts, spacing } from '../theme';
import { Numeral } from './numeral';
import { Text } from './text';

const NUMERAL_SIZE = 68;
const UNIT_SIZE = 20;

interface DurationHeroProps {
  /** Null shows a dash. */
  durationMin: number | null;
  /** Follows the duration on its baseline, or wraps below it. */
  caption: string;
}

export function DurationHero({ durationMin, caption }: DurationHeroProps): ReactElement {
  const duration = durationMin === null ? '–' : formatDuration(durationMin);
  return (
    <View accessible aria-label={`${duration} ${caption}`} style={styles.row}>
      <Numeral text={duration} size={NUMERAL_SIZE} unitSize={UNIT_SIZE} />
      <Text color="secondary" maxFontSizeMultiplier={1} style={styles.caption}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
  caption: { fontFamily: fonts.light, fontSize: UNIT_SIZE, lineHeight: 26 },
});
