import { scaleLinear, scaleLog } from 'd3-scale';
import { memo, type ReactElement } from 'react';
import Svg, { Circle, Line, Rect } from 'react-native-svg';

import type { Interval, MovementBin } from '../../domain/history/movement';
import type { CompletedSession } from '../../domain/sessions/session';
import { colors } from '../../theme';
import type { Movement } from './describe-movement';
import { Hatch } from './hatch';

export const PLOT_HEIGHT = 128;
/** Leaves room above the bars for the "Fell asleep" label and the awakening marks. */
const MAX_BAR_HEIGHT = 92;
const MIN_MOVING_BAR_HEIGHT = 14;
const STILL_BAR_HEIGHT_RANGE = 3;
const BASELINE_Y = PLOT_HEIGHT - 4;
const AWAKENING_Y = BASELINE_Y - MAX_BAR_HEIGHT - 5;
const MAX_BAR_WIDTH = 6;
const BAR_FILL_FRACTION = 0.62;
/** In g: about the most that a phone at rest measures. */
const RESTING_ACTIVITY = 0.01;
/** In g. The scale reaches at least this, so that slight movement never fills the chart. */
const MIN_PEAK_ACTIVITY = 0.2;

interface MovementPlotProps extends Movement {
  session: CompletedSession;
  width: number;
}

/** Memoized, because dragging across the chart renders its parent at each bin. */
export const MovementPlot = memo(function MovementPlot({
  session,
  bins,
  unknownIntervals,
  awakenings,
  width,
}: MovementPlotProps): ReactElement {
  const { startedAt, onsetAt, wokeAt } = session;
  const accent = colors[session.type];
  const getX = scaleLinear([startedAt, wokeAt], [0, width]);
  const getCenterX = (interval: Interval): number =>
    getX((interval.startedAt + interval.endedAt) / 2);
  const barWidth = Math.min(MAX_BAR_WIDTH, (width / bins.length) * BAR_FILL_FRACTION);
  const getBarHeight = createHeightScale(bins, barWidth);

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      {onsetAt !== null && (
        <Rect
          x={getX(onsetAt)}
          width={Math.max(0, width - getX(onsetAt))}
          height={PLOT_HEIGHT}
          rx={8}
          fill={accent}
          opacity={0.09}
        />
      )}
      {unknownIntervals.map((interval) => (
        <Hatch
          key={interval.startedAt}
          x={getX(interval.startedAt)}
          y={BASELINE_Y - MAX_BAR_HEIGHT}
          width={getX(interval.endedAt) - getX(interval.startedAt)}
          height={MAX_BAR_HEIGHT}
        />
      ))}
      {bins.map(
        (bin) =>
          bin.meanActivity !== null && (
            <Rect
              key={bin.startedAt}
              x={getCenterX(bin) - barWidth / 2}
              y={BASELINE_Y - getBarHeight(bin)}
              width={barWidth}
              height={getBarHeight(bin)}
              rx={barWidth / 2}
              fill={onsetAt !== null && getCenterX(bin) > getX(onsetAt) ? accent : colors.tertiary}
            />
          ),
      )}
      {awakenings?.map((awakening) => (
        <Circle
          key={awakening.startedAt}
          cx={getCenterX(awakening)}
          cy={AWAKENING_Y}
          r={2.5}
          fill={colors.primary}
        />
      ))}
      {onsetAt !== null && (
        <Line
          x1={getX(onsetAt)}
          x2={getX(onsetAt)}
          y2={PLOT_HEIGHT}
          stroke={accent}
          strokeDasharray="2 4"
        />
      )}
    </Svg>
  );
});

/**
 * Still bins stay low whatever the sensor's noise. Moving bins use a logarithmic scale, because
 * picking up the phone measures up to a hundred times a turn in bed.
 */
function createHeightScale(bins: MovementBin[], minHeight: number): (bin: MovementBin) => number {
  const peakActivity = Math.max(MIN_PEAK_ACTIVITY, ...bins.map((bin) => bin.movingActivity));
  const getStillHeight = scaleLinear(
    [0, 2 * RESTING_ACTIVITY],
    [minHeight, minHeight + STILL_BAR_HEIGHT_RANGE],
  ).clamp(true);
  const getMovingHeight = scaleLog(
    [RESTING_ACTIVITY, peakActivity],
    [MIN_MOVING_BAR_HEIGHT, MAX_BAR_HEIGHT],
  ).clamp(true);
  return ({ meanActivity, movingActivity }) =>
    movingActivity > 0 ? getMovingHeight(movingActivity) : getStillHeight(meanActivity ?? 0);
}
