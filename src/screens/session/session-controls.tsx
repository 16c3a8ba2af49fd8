import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { Screen } from '../../components/screen';
import { isMonitoring } from '../../domain/sessions/running-session';
import { hasLongSleep } from '../../domain/sessions/session-phase';
import { useRuntimeState } from '../../hooks/use-runtime-state';
import { useServices } from '../../hooks/use-services';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { LatestAlarmLine } from './latest-alarm-line';
import { type SessionAction, SessionConfirmation } from './session-confirmation';
import { SessionNotice } from './session-notice';
import { SessionStatus } from './session-status';

/** Active Session before it fades. */
export function SessionControls(): ReactElement | null {
  const services = useServices();
  const session = useRuntimeState((state) => state.session);
  const [pendingAction, setPendingAction] = useState<SessionAction | null>(null);
  if (!session) return null;

  const handleAwake = async (): Promise<void> => {
    if (hasLongSleep(session, services.clock.getNow())) setPendingAction('restartDetection');
    else await services.session.restartDetection();
  };

  return (
    <Screen
      header={
        <View style={styles.header}>
          {/* During a snooze, "Cancel" would read as ending the snooze, yet discard the night. */}
          {session.state !== 'snoozed' && (
            <Button
              label="Cancel"
              variant="text"
              color="sessionSecondary"
              onPress={() => setPendingAction('cancel')}
            />
          )}
        </View>
      }
      footer={
        <>
          <LatestAlarmLine session={session} />
          <View style={styles.actions}>
            {isMonitoring(session) && (
              <Button
                label="I'm awake"
                variant="session"
                haptic="impact"
                onPress={handleAwake}
                style={styles.action}
              />
            )}
            <Button
              label={`End ${session.type}`}
              variant="session"
              onPress={() => setPendingAction('end')}
              style={styles.action}
            />
          </View>
        </>
      }
    >
      <SessionNotice session={session} />
      <SessionStatus session={session} />
      {pendingAction && (
        <SessionConfirmation
          action={pendingAction}
          sessionType={session.type}
          onClose={() => setPendingAction(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-start', minHeight: MIN_TOUCH_SIZE, marginTop: -spacing.xs },
  actions: { flexDirection: 'row', gap: spacing.md },
  action: { flex: 1, paddingHorizontal: spacing.sm },
});
