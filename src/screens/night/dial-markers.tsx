import { type ReactElement, use, useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { getPointAt, getTurnsAt } from '../../components/circle-geometry';
import { HapticsContext } from '../../components/haptics-context';
import { Icon } from '../../components/icon';
import type { TimeOfDay } from '../../domain/time/local-time';
import { illustrationColors, radii } from '../../theme';
import { DIAL_SIZE, getDialTime, getDialTurns, TRACK, TRACK_WIDTH } from './dial-geometry';

const MARKER_SIZE = 56;
/** The size of a marker's icon, as a fraction of the dial's diameter. */
const ICON_SIZE_RATIO = 0.065;

interface MarkerProps {
  dialSize: number;
  time: TimeOfDay;
}

export function BedtimeMarker(props: MarkerProps): ReactElement {
  return (
    <View style={[styles.marker, getMarkerPosition(props)]}>
      <Icon name="moon" size={props.dialSize * ICON_SIZE_RATIO} color="onAccent" />
    </View>
  );
}

/** Dragging it sets the wake time. A screen reader uses the time button at the center instead. */
export function WakeHandle({
  dialSize,
  time,
  onChange,
}: MarkerProps & { onChange: (time: TimeOfDay) => void }): ReactElement {
  const playHaptic = use(HapticsContext);
  const [dragStartTime, setDragStartTime] = useState<TimeOfDay | null>(null);

  const drag = Gesture.Pan()
    .withTestId('wake-handle')
    .runOnJS(true)
    // Activating at once keeps the scroll view from taking a vertical drag.
    .minDistance(0)
    .onBegin(() => setDragStartTime(time))
    .onUpdate(({ translationX, translationY }) => {
      const scale = DIAL_SIZE / dialSize;
      const origin = getPointAt(TRACK, getDialTurns(dragStartTime ?? time));
      const point = { x: origin.x + translationX * scale, y: origin.y + translationY * scale };
      const nextTime = getDialTime(getTurnsAt(TRACK, point));
      if (getDialTurns(nextTime) === getDialTurns(time)) return;
      playHaptic('selection');
      onChange(nextTime);
    })
    .onFinalize(() => setDragStartTime(null));

  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} style={[styles.marker, getMarkerPosition({ dialSize, time })]}>
        <View style={[styles.knob, { width: (TRACK_WIDTH * dialSize) / DIAL_SIZE }]}>
          <Icon name="alarm-clock" size={dialSize * ICON_SIZE_RATIO} color="onAccent" />
        </View>
      </View>
    </GestureDetector>
  );
}

function getMarkerPosition({ dialSize, time }: MarkerProps): ViewStyle {
  const { x, y } = getPointAt(TRACK, getDialTurns(time));
  const scale = dialSize / DIAL_SIZE;
  return { left: x * scale - MARKER_SIZE / 2, top: y * scale - MARKER_SIZE / 2 };
}

const styles = StyleSheet.create({
  // Opaque, so that it covers the bedtime marker when the two meet.
  knob: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: illustrationColors.dawn,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
