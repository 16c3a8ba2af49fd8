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
  // Unmounting beneath the ringing screen brings the controls back after Stop or Snooze.
  const isFocused = useIsFocused();
  return phase && isFocused ? <FadingSession phase={phase} /> : null;
}

function FadingSession({ phase }: { phase: SessionPhase }): ReactElement {
  const { isFaded, showControls } = useFade();
  useBackHandler(true, showControls);
  useAnnouncement(PHASE_LABELS[phase]);

  if (isFaded) return <FadedView phase={phase} onPress={showControls} />;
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
