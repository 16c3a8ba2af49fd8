import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Card } from '../../components/card';
import { Text } from '../../components/text';
import type { Epoch } from '../../domain/detection/epoch';
import { getSleepOutcome } from '../../domain/history/history';
import {
  binMovement,
  findAwakenings,
  findUnknownIntervals,
  type MovementBin,
} from '../../domain/history/movement';
import type { CompletedSession } from '../../domain/sessions/session';
import { getSessionZone } from '../../domain/time/session-zone';
import type { Instant } from '../../domain/time/units';
import { useSessionClock } from '../../hooks/use-session-clock';
import { colors, COMPACT_FONT_SCALE, SCREEN_MARGIN, spacing } from '../../theme';
import { describeBin, type Movement, summarizeMovement } from './describe-movement';
import { MovementLegend } from './movement-legend';
import { MovementPlot, PLOT_HEIGHT } from './movement-plot';
import { TimeAxis } from './time-axis';

const MIN_BAR_PITCH = 4;
/** Below both platforms' scroll thresholds, so that a horizontal drag locks out scrolling. */
const DRAG_THRESHOLD = 5;
/** Past this fraction of the width, the onset label goes to the left of its line. */
const MAX_LEADING_LABEL_FRACTION = 0.6;

interface MovementCardProps {
  session: CompletedSession;
  epochs: Epoch[];
}

export function MovementCard({ session, epochs }: MovementCardProps): ReactElement {
  const clock = useSessionClock(getSessionZone(session));
  const width = useWindowDimensions().width - 2 * (SCREEN_MARGIN + spacing.lg);
  const [touchedBin, setTouchedBin] = useState<MovementBin | null>(null);
  const movement = useMemo<Movement>(
    () => ({
      bins: binMovement(session, epochs, Math.floor(width / MIN_BAR_PITCH)),
      unknownIntervals: findUnknownIntervals(session, epochs),
      awakenings:
        session.type === 'night' && getSleepOutcome(session) === 'slept'
          ? findAwakenings(session, epochs)
          : null,
    }),
    [epochs, session, width],
  );
  const { startedAt, onsetAt, wokeAt } = session;
  const getX = (instant: Instant): number => ((instant - startedAt) / (wokeAt - startedAt)) * width;

  function selectBin({ x }: { x: number }): void {
    setTouchedBin(movement.bins.find((bin) => getX(bin.endedAt) >= Math.min(x, width)) ?? null);
  }

  const drag = Gesture.Pan()
    .withTestId('movement-chart')
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-2 * DRAG_THRESHOLD, 2 * DRAG_THRESHOLD])
    .onBegin(selectBin)
    .onUpdate(selectBin)
    .onFinalize(() => setTouchedBin(null));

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
      <GestureDetector gesture={drag} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={summarizeMovement(session, movement, clock)}
          style={styles.chart}
        >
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
      </GestureDetector>
      <MovementLegend {...movement} />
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
  chart: { gap: spacing.sm },
  onsetLabel: { position: 'absolute', top: spacing.xs, paddingHorizontal: spacing.sm },
  cursor: { position: 'absolute', width: 1, height: PLOT_HEIGHT, backgroundColor: colors.primary },
});
