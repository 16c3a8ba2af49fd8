import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { getPointAt } from '../../components/circle-geometry';
import { Numeral } from '../../components/numeral';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { getCountdownEndAt, type SessionPhase } from '../../domain/sessions/session-phase';
import { formatTimeUntil } from '../../domain/time/format-duration';
import { MINUTE_MS } from '../../domain/time/units';
import { useNow } from '../../hooks/use-now';
import { useRuntimeState } from '../../hooks/use-runtime-state';
import { useTimeFormat } from '../../hooks/use-time-format';
import { colors, COMPACT_FONT_SCALE } from '../../theme';
import { formatElapsedTime, PHASE_LABELS } from './describe-session';

/** Against burn-in, the text moves one step around this circle each minute. */
const SHIFT_CIRCLE = { center: 0, radius: 14 };
const SHIFT_STEP_COUNT = 7;

interface FadedViewProps {
  phase: SessionPhase;
  onPress: () => void;
  onScreenReaderPress: () => void;
}

/**
 * The phase and the time in minutes: a nap's timer, or the clock during a night. It selects
 * primitives, not the session, so that it renders only when what it shows changes.
 */
export function FadedView({ phase, onPress, onScreenReaderPress }: FadedViewProps): ReactElement {
  const napStartedAt = useRuntimeState(({ session }) =>
    session?.type === 'nap' ? session.startedAt : null,
  );
  const countdownEndAt = useRuntimeState(({ session }) => session && getCountdownEndAt(session));
  const now = useNow(MINUTE_MS, napStartedAt ?? 0);
  const { formatTime } = useTimeFormat();

  function describeTime(): string {
    if (napStartedAt === null) return formatTime(now);
    if (countdownEndAt === null) return formatElapsedTime(napStartedAt, now);
    return `${formatTimeUntil(countdownEndAt, now)} left`;
  }

  const time = describeTime();
  const shift = getPointAt(SHIFT_CIRCLE, Math.floor(now / MINUTE_MS) / SHIFT_STEP_COUNT);
  return (
    <Touchable
      aria-label={`${PHASE_LABELS[phase]}, ${time}. Show controls`}
      onPress={onPress}
      // VoiceOver reports its double tap through the first, and TalkBack as the `activate` action.
      onAccessibilityTap={onScreenReaderPress}
      accessibilityActions={Platform.OS === 'android' ? [{ name: 'activate' }] : undefined}
      onAccessibilityAction={onScreenReaderPress}
      style={styles.screen}
    >
      <StatusBar hidden style="light" />
      <View
        style={[styles.text, { transform: [{ translateX: shift.x }, { translateY: shift.y }] }]}
      >
        <Text variant="heading" color="sessionSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {PHASE_LABELS[phase]}
        </Text>
        <Numeral text={time} size={64} color="sessionSecondary" unitColor="sessionSecondary" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
  text: { alignItems: 'center' },
});
