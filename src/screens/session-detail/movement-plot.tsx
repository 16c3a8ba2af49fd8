import { scaleLinear, scaleLog } from 'd3-scale';
import { memo, type ReactElement, useId } from 'react';
import Svg, { Circle, Defs, Line, Pattern, Rect } from 'react-native-svg';

import type { Interval, MovementBin } from '../../domain/history/movement';
import type { CompletedSession } from '../../domain/sessions/session';
import { colors } from '../../theme';

export const PLOT_HEIGHT = 140;
/** Leaves room above the bars for the "Fell asleep" label and the awakening marks. */
const MAX_BAR_HEIGHT = 100;
const BASELINE_Y = PLOT_HEIGHT - 4;
const AWAKENING_Y = BASELINE_Y - MAX_BAR_HEIGHT - 7;
const MAX_BAR_WIDTH = 6;
const BAR_FILL_FRACTION = 0.62;
const HATCH_PITCH = 6;
/** The scale spans at least this ratio, so that a still session's sensor noise stays flat. */
const MIN_ACTIVITY_RATIO = 20;
const MIN_RESTING_ACTIVITY = 0.002;

interface MovementPlotProps {
  session: CompletedSession;
  bins: MovementBin[];
  unknownIntervals: Interval[];
  awakenings: Interval[];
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
  const hatchId = useId();
  const { startedAt, onsetAt, wokeAt } = session;
  const accent = colors[session.type];
  const getX = scaleLinear([startedAt, wokeAt], [0, width]);
  const getCenterX = (interval: Interval): number =>
    getX((interval.startedAt + interval.endedAt) / 2);
  const barWidth = Math.min(MAX_BAR_WIDTH, (width / bins.length) * BAR_FILL_FRACTION);
  const getBarHeight = createHeightScale(bins, barWidth);

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      <Defs>
        <Pattern
          id={hatchId}
          width={HATCH_PITCH}
          height={HATCH_PITCH}
          patternUnits="userSpaceOnUse"
          patternTransform="rotate(45)"
        >
          <Rect width={1.5} height={HATCH_PITCH} fill={colors.outline} />
        </Pattern>
      </Defs>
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
        <Rect
          key={interval.startedAt}
          x={getX(interval.startedAt)}
          y={BASELINE_Y - MAX_BAR_HEIGHT}
          width={getX(interval.endedAt) - getX(interval.startedAt)}
          height={MAX_BAR_HEIGHT}
          fill={`url(#${hatchId})`}
        />
      ))}
      {bins.map(
        (bin) =>
          bin.activity !== null && (
            <Rect
              key={bin.startedAt}
              x={Math.min(getCenterX(bin) - barWidth / 2, width - barWidth)}
              y={BASELINE_Y - getBarHeight(bin.activity)}
              width={barWidth}
              height={getBarHeight(bin.activity)}
              rx={barWidth / 2}
              fill={onsetAt !== null && getCenterX(bin) > getX(onsetAt) ? accent : colors.tertiary}
            />
          ),
      )}
      {awakenings.map((awakening) => (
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

/** Logarithmic, because picking up the phone measures a hundred times a turn in bed. */
function createHeightScale(bins: MovementBin[], minHeight: number): (activity: number) => number {
  const activities = bins.flatMap((bin) => bin.activity ?? []);
  const restingActivity = Math.max(MIN_RESTING_ACTIVITY, Math.min(...activities));
  const peakActivity = Math.max(restingActivity * MIN_ACTIVITY_RATIO, ...activities);
  return scaleLog([restingActivity, peakActivity], [minHeight, MAX_BAR_HEIGHT]).clamp(true);
}
