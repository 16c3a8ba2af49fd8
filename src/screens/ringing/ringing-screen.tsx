import { type ReactElement, useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/button';
import { Numeral } from '../../components/numeral';
import { Text } from '../../components/text';
import { useAnnouncement } from '../../components/use-announcement';
import { useBackHandler } from '../../components/use-back-handler';
import { canSnooze, SNOOZE_MS } from '../../domain/sessions/session-alarm';
import { MINUTE_MS } from '../../domain/time/units';
import { useNow } from '../../hooks/use-now';
import { useRuntimeState } from '../../hooks/use-runtime-state';
import { useServices } from '../../hooks/use-services';
import { useTimeFormat } from '../../hooks/use-time-format';
import { colors, COMPACT_FONT_SCALE, SCREEN_MARGIN, spacing } from '../../theme';
import { DawnIllustration } from './dawn-illustration';
import { describeRing } from './describe-ring';

const MAX_CLOCK_SIZE = 108;
/** The height of the sun and the hills, as a fraction of the screen's width. */
const HORIZON_HEIGHT_RATIO = 0.4;

export function RingingScreen(): ReactElement | null {
  const { ringing } = useServices();
  const ring = useRuntimeState((state) => state.ring);
  const runningSessionType = useRuntimeState((state) => state.session?.type);
  const now = useNow();
  const { formatTime, uses24HourClock } = useTimeFormat();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const description = ring && describeRing(ring, runningSessionType);
  useAnnouncement(description?.title);
  useBackHandler(true);
  // A keyboard left open by the screen beneath would cover Stop.
  useEffect(() => Keyboard.dismiss(), []);
  if (!ring || !description) return null;

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <View style={[styles.sky, { paddingTop: insets.top }]}>
        <DawnIllustration />
        <ScrollView
          alwaysBounceVertical={false}
          style={{ marginBottom: width * HORIZON_HEIGHT_RATIO }}
          contentContainerStyle={styles.content}
        >
          <View style={styles.topSpace} />
          <Text
            role="heading"
            variant="subtitle"
            color="nap"
            align="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {description.title}
          </Text>
          <Numeral
            text={formatTime(now)}
            size={Math.min(MAX_CLOCK_SIZE, Math.round(width * (uses24HourClock ? 0.27 : 0.21)))}
            unitColor="primary"
            numberOfLines={1}
          />
          {description.message && (
            <Text align="center" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {description.message}
            </Text>
          )}
          <View style={styles.bottomSpace} />
        </ScrollView>
      </View>
      <View style={styles.actions}>
        {ring.session && canSnooze(ring.session) && (
          <Button
            label={`Snooze ${SNOOZE_MS / MINUTE_MS} min`}
            variant="secondary"
            onPress={ringing.snooze}
          />
        )}
        <Button label="Stop" size="large" haptic="impact" onPress={ringing.stop} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  sky: { flex: 1, overflow: 'hidden' },
  content: { flexGrow: 1, alignItems: 'center', paddingHorizontal: SCREEN_MARGIN },
  topSpace: { flexGrow: 1, minHeight: spacing.sm },
  bottomSpace: { flexGrow: 2 },
  actions: { padding: SCREEN_MARGIN, gap: spacing.md },
});
