import { type ReactElement, useMemo, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../../components/card';
import { Text } from '../../components/text';
import type { Epoch } from '../../domain/detection/epoch';
import {
  binMovement,
  findUnknownIntervals,
  type Interval,
  type MovementBin,
} from '../../domain/history/movement';
import type { CompletedSession } from '../../domain/sessions/session';

import { getSessionZone } from '../../domain/time/session-zone';
import type { Instant } from '../../domain/time/units';
import { useSessionClock } from '../../hooks/use-session-clock';
import { colors, COMPACT_FONT_SCALE, SCREEN_MARGIN, spacing } from '../../theme';
import { describeBin, describeMarks, summarizeMovement } from './describe-movement';
import { MovementPlot, PLOT_HEIGHT } from './movement-plot';
import { TimeAxis } from './time-axis';

const MIN_BAR_PITCH = 4;
/** Past this fraction of the width, the onset label goes to the left of its line. */
const MAX_LEADING_LABEL_FRACTION = 0.6;

interface MovementCardProps {
  session: CompletedSession;
  epochs: Epoch[];
  awakenings: Interval[];
}

export function MovementCard({ session, epochs, awakenings }: MovementCardProps): ReactElement {
  const clock = useSessionClock(getSessionZone(session));
  const width = useWindowDimensions().width - 2 * (SCREEN_MARGIN + spacing.lg);
  const [touchedBin, setTouchedBin] = useState<MovementBin | null>(null);
  const movement = useMemo(
    () => ({
      bins: binMovement(session, epochs, Math.floor(width / MIN_BAR_PITCH)),
      unknownIntervals: findUnknownIntervals(session, epochs),
      awakenings,
    }),
    [awakenings, epochs, session, width],
  );
  const { startedAt, onsetAt, wokeAt } = session;
  const getX = (instant: Instant): number => ((instant - startedAt) / (wokeAt - startedAt)) * width;
  const legend = describeMarks(movement).join('\n');

  function selectBin({ nativeEvent }: GestureResponderEvent): void {
    const x = Math.min(nativeEvent.locationX, width);
    setTouchedBin(movement.bins.find((bin) => getX(bin.endedAt) >= x) ?? null);
  }

  return (
    <Card>
      <View style={styles.header}>
        <Text role="heading" variant="heading" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          Movement
        </Text>
        {touchedBin && (
          <Text
            variant="secondary"
            isTabular
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={styles.readout}
          >
            {describeBin(touchedBin, clock)}
          </Text>
        )}
      </View>
      <View
        accessible
        role="img"
        aria-label={summarizeMovement(session, movement, clock)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectBin}
        onResponderMove={selectBin}
        onResponderRelease={() => setTouchedBin(null)}
        onResponderTerminate={() => setTouchedBin(null)}
      >
        {/* `locationX` is relative to the touched view, so the children must not receive touches. */}
        <View style={styles.chart}>
          <MovementPlot session={session} width={width} {...movement} />
          {onsetAt !== null && (
            <Text
              variant="caption"
              color={session.type}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={[
                styles.onsetLabel,
                getX(onsetAt) > width * MAX_LEADING_LABEL_FRACTION
                  ? { right: width - getX(onsetAt) }
                  : { left: getX(onsetAt) },
              ]}
            >
              Fell asleep
            </Text>
          )}
          {touchedBin && (
            <View
              style={[
                styles.cursor,
                { left: getX((touchedBin.startedAt + touchedBin.endedAt) / 2) },
              ]}
            />
          )}
          <TimeAxis session={session} width={width} />
        </View>
      </View>
      {legend !== '' && (
        <Text aria-hidden variant="caption" color="tertiary">
          {legend}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  readout: { flexShrink: 1 },
  chart: { gap: spacing.sm, pointerEvents: 'none' },
  onsetLabel: { position: 'absolute', top: spacing.xs, paddingHorizontal: spacing.sm },
  cursor: { position: 'absolute', width: 1, height: PLOT_HEIGHT, backgroundColor: colors.primary },
});
