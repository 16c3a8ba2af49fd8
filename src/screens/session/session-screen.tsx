import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../components/use-announcement';
import { useBackHandler } from '../../components/use-back-handler';
import { getSessionPhase, type SessionPhase } from '../../domain/sessions/session-phase';
import { useRuntimeState } from '../../hooks/use-runtime-state';
import { PHASE_LABELS } from './describe-session';
import { FadedView } from './faded-view';
import { SessionControls } from './session-controls';
import { useFade } from './use-fade';

export function SessionScreen(): ReactElement | null {
  const phase = useRuntimeState(({ session }) => session && getSessionPhase(session));
  const isFocused = useIsFocused();
  useAnnouncement(isFocused ? phase && PHASE_LABELS[phase] : null);
  // Snooze brings the controls back. Stopping a regular alarm leaves the screen faded, so that a
  // double tap on Stop cannot reach "I'm awake".
  return phase && <FadingSession key={phase === 'snoozed' ? 'snooze' : 'sleep'} phase={phase} />;
}

function FadingSession({ phase }: { phase: SessionPhase }): ReactElement {
  const { isFaded, showControls, showControlsToScreenReader } = useFade();
  useBackHandler(true, showControls);

  if (isFaded) {
    return (
      <FadedView
        phase={phase}
        onPress={showControls}
        onScreenReaderPress={showControlsToScreenReader}
      />
    );
  }
  return (
    <View
      style={styles.screen}
      // Observes every touch without taking it from the control beneath.
      onStartShouldSetResponderCapture={() => {
        showControls();
        return false;
      }}
    >
      <SessionControls />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
