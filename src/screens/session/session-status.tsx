import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '../../components/text';
import { isMonitoring } from '../../domain/sessions/running-session';
import type { Session } from '../../domain/sessions/session';
import { getSessionPhase } from '../../domain/sessions/session-phase';
import { SECOND_MS } from '../../domain/time/units';
import { useNow } from '../../hooks/use-now';
import { useTimeFormat } from '../../hooks/use-time-format';
import { COMPACT_FONT_SCALE, spacing } from '../../theme';
import { describePhase, PHASE_LABELS } from './describe-session';
import { MovementIndicator } from './movement-indicator';
import { SessionDial } from './session-dial';

/** The dial's diameter, as a fraction of the screen's height. */
const DIAL_HEIGHT_RATIO = 0.345;

const HEADING_PROPS = { align: 'center', maxFontSizeMultiplier: COMPACT_FONT_SCALE } as const;

export function SessionStatus({ session }: { session: Session }): ReactElement {
  const now = useNow(SECOND_MS, session.startedAt);
  const { formatTime } = useTimeFormat();
  const { height } = useWindowDimensions();

  return (
    <View style={styles.status}>
      <View style={styles.heading}>
        <Text role="heading" variant="subtitle" color="sessionPrimary" {...HEADING_PROPS}>
          {PHASE_LABELS[getSessionPhase(session)]}
        </Text>
        <Text color="sessionSecondary" {...HEADING_PROPS}>
          {describePhase(session, now, formatTime)}
        </Text>
      </View>
      <View style={styles.instruments}>
        <SessionDial session={session} now={now} size={Math.round(height * DIAL_HEIGHT_RATIO)} />
        {isMonitoring(session) && <MovementIndicator />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, gap: spacing.sm },
  instruments: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: spacing.xs,
  },
  heading: { gap: spacing.xs },
});
