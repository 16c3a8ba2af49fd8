import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import type { SessionType } from '../../domain/sessions/session';
import { type AlarmRisk, useReadiness } from '../../hooks/use-readiness';
import { useServices } from '../../hooks/use-services';
import { COMPACT_FONT_SCALE, getTint, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';

const RISK_MESSAGES: Record<AlarmRisk, string> = {
  channelBlocked: 'Alarm notifications are turned off',
  inexactAlarms: 'May ring late. Allow exact alarms',
  lowBattery: 'Battery is low. Plug in your phone',
};

interface AlarmRiskLineProps {
  /** Without it, for regular alarms, the battery is not considered. */
  sessionType?: SessionType;
  /** Gives the line a background, for a list of cards. */
  isCard?: boolean;
}

/** The most serious threat to an alarm, if there is one. It opens the system page that fixes it. */
export function AlarmRiskLine({
  sessionType,
  isCard = false,
}: AlarmRiskLineProps): ReactElement | null {
  const { readiness } = useServices();
  const risk = useReadiness(sessionType)?.risks[0];
  if (!risk) return null;

  const content = (
    <>
      <Icon name="triangle-alert" size={16} color="negative" />
      <Text
        variant="secondary"
        color="negative"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.message}
      >
        {RISK_MESSAGES[risk]}
      </Text>
    </>
  );
  if (risk === 'lowBattery') {
    return (
      <View accessible role="alert" style={styles.line}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={RISK_MESSAGES[risk]}
      accessibilityHint="Opens your phone's settings"
      onPress={() => readiness.openSettings(risk)}
      style={[styles.line, styles.target, isCard && styles.card]}
    >
      {content}
      <Icon name="chevron-right" size={16} color="negative" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  target: { minHeight: MIN_TOUCH_SIZE },
  card: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.chip,
    backgroundColor: getTint('negative', 0.1),
  },
  message: { flexShrink: 1 },
});
