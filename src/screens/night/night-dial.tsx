import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Numeral } from '../../components/numeral';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { formatTimeUntil } from '../../domain/time/format-duration';
import { formatDay } from '../../domain/time/format-time';
import { getTimeOfDay, type TimeOfDay } from '../../domain/time/local-time';
import type { Instant } from '../../domain/time/units';
import { useTimeFormat } from '../../hooks/use-time-format';
import { COMPACT_FONT_SCALE } from '../../theme';
import { useDateTimePicker } from '../shared/use-date-time-picker';
import { DialFace } from './dial-face';
import { getDialTurns } from './dial-geometry';
import { BedtimeMarker, WakeHandle } from './dial-markers';

const MIN_SIZE = 232;
/** The dial's diameter, as a fraction of the screen's height. */
const HEIGHT_RATIO = 0.365;

const CAPTION_PROPS = {
  variant: 'secondary',
  align: 'center',
  maxFontSizeMultiplier: COMPACT_FONT_SCALE,
} as const;

interface NightDialProps {
  now: Instant;
  wakeTargetAt: Instant | null;
  onChange: (time: TimeOfDay) => void;
}

export function NightDial({ now, wakeTargetAt, onChange }: NightDialProps): ReactElement {
  const { height } = useWindowDimensions();
  const size = Math.max(MIN_SIZE, Math.round(height * HEIGHT_RATIO));
  const bedtime = getTimeOfDay(now);
  const wakeTime = wakeTargetAt === null ? null : getTimeOfDay(wakeTargetAt);

  return (
    <View style={[styles.dial, { width: size, height: size }]}>
      <DialFace
        size={size}
        startTurns={getDialTurns(bedtime)}
        endTurns={wakeTime && getDialTurns(wakeTime)}
      />
      {wakeTargetAt === null ? (
        <>
          <Text variant="subtitle" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            Sleep in
          </Text>
          <Text {...CAPTION_PROPS} color="night">
            {'End the night\nwhen you get up'}
          </Text>
        </>
      ) : (
        <WakeTimeButton now={now} wakeTargetAt={wakeTargetAt} dialSize={size} onChange={onChange} />
      )}
      <BedtimeMarker dialSize={size} time={bedtime} />
      {wakeTime && <WakeHandle dialSize={size} time={wakeTime} onChange={onChange} />}
    </View>
  );
}

function WakeTimeButton({
  now,
  wakeTargetAt,
  dialSize,
  onChange,
}: NightDialProps & { wakeTargetAt: Instant; dialSize: number }): ReactElement {
  const { formatTime, uses24HourClock } = useTimeFormat();
  const { openPicker, pickerSheet } = useDateTimePicker();
  const day = `${formatDay(wakeTargetAt, now)} at`;
  const time = formatTime(wakeTargetAt);
  const timeLeft = `in ${formatTimeUntil(wakeTargetAt, now)}`;

  function pickWakeTime(): void {
    openPicker({
      title: 'Wake at',
      mode: 'time',
      initialAt: wakeTargetAt,
      accent: 'night',
      onPick: (pickedAt) => onChange(getTimeOfDay(pickedAt)),
    });
  }

  return (
    <>
      <Touchable
        aria-label={`Wake time, ${day} ${time}, ${timeLeft}, change time`}
        onPress={pickWakeTime}
        style={styles.button}
      >
        <Text {...CAPTION_PROPS} color="secondary">
          {day}
        </Text>
        <Numeral
          text={time}
          size={Math.round(dialSize * (uses24HourClock ? 0.208 : 0.17))}
          maxFontSizeMultiplier={1}
          numberOfLines={1}
        />
        <Text {...CAPTION_PROPS} color="night">
          {timeLeft}
        </Text>
      </Touchable>
      {pickerSheet}
    </>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  button: { alignItems: 'center' },
});
