import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { BedIllustration } from '../../components/bed-illustration';
import { Button } from '../../components/button';
import { ListRow } from '../../components/list-row';
import { Sheet } from '../../components/sheet';
import type { SessionType } from '../../domain/sessions/session';
import { useReadiness } from '../../hooks/use-readiness';
import { useServices } from '../../hooks/use-services';
import { useUpdateSettings } from '../../hooks/use-settings';

const ILLUSTRATION_HEIGHT_SHARE = 0.19;

const STILLNESS_TEXTS: Record<SessionType, { title: string; subtitle: string }> = {
  nap: {
    title: 'The countdown starts when you’re still',
    subtitle: 'Lying still counts as sleep. If you aren’t asleep yet, tap “I’m awake”.',
  },
  night: {
    title: 'Sleep is counted once you’re still',
    subtitle: 'For a nap, that’s when the countdown starts. Not asleep yet? Tap “I’m awake”.',
  },
};

interface FirstRunSheetProps {
  isVisible: boolean;
  sessionType: SessionType;
  /** Called after the system's permission prompt, whatever the answer. */
  onContinue: () => unknown;
  onClose: () => void;
}

/** The guide before the first session. It stays open beneath the placement test. */
export function FirstRunSheet({
  isVisible,
  sessionType,
  onContinue,
  onClose,
}: FirstRunSheetProps): ReactElement {
  const { readiness: readinessService } = useServices();
  const readiness = useReadiness(sessionType);
  const { save } = useUpdateSettings();
  const { height } = useWindowDimensions();
  const isPromptDue = readiness && !readiness.isPermissionGranted && !readiness.isPermissionDenied;

  async function finishGuide(): Promise<void> {
    await readinessService.requestPermission();
    if (await save({ hasSeenGuide: true })) await onContinue();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title="Before you lie down"
      onClose={onClose}
      footer={
        <Button
          label={isPromptDue ? 'Continue' : 'Got it, start'}
          variant={sessionType === 'night' ? 'night' : 'primary'}
          onPress={finishGuide}
        />
      }
    >
      <BedIllustration height={height * ILLUSTRATION_HEIGHT_SHARE} accent={sessionType} />
      <View>
        <ListRow
          icon="smartphone"
          iconColor={sessionType}
          title="Phone on the mattress beside you"
          subtitle="Keep it uncovered, with the screen on. It dims by itself."
        />
        <ListRow icon="timer" iconColor={sessionType} {...STILLNESS_TEXTS[sessionType]} />
        <ListRow
          icon="bell"
          iconColor={sessionType}
          title={isPromptDue ? 'Next, allow notifications' : 'Notifications back up the alarm'}
          subtitle="They ring if the app gets closed, and are used only for your alarms and sessions."
        />
      </View>
      {readiness?.isSensorAvailable && (
        <Button
          label="Test placement first"
          variant="secondary"
          size="small"
          icon="activity"
          onPress={() => router.navigate('/settings/placement')}
        />
      )}
    </Sheet>
  );
}
