import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { BedIllustration } from '../../components/bed-illustration';
import { Button } from '../../components/button';
import { ListRow } from '../../components/list-row';
import { Sheet } from '../../components/sheet';
import type { SessionType } from '../../domain/sessions/session';
import { useReadiness } from '../../hooks/use-readiness';
import { useSave } from '../../hooks/use-save';
import { useServices } from '../../hooks/use-services';

const ILLUSTRATION_HEIGHT_RATIO = 0.21;

const STILLNESS_TITLES: Record<SessionType, string> = {
  nap: "The countdown starts when you're still",
  night: "Sleep counts from when you're still",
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
  const services = useServices();
  const readiness = useReadiness(sessionType);
  const { height } = useWindowDimensions();
  const isPromptDue = readiness && !readiness.isPermissionGranted && !readiness.isPermissionDenied;

  const { save: finishGuide } = useSave(
    async () => {
      await services.readiness.requestPermission();
      await services.settings.update({ hasSeenGuide: true });
    },
    { onSuccess: onContinue },
  );

  return (
    <Sheet
      isVisible={isVisible}
      title="Before you lie down"
      onClose={onClose}
      footer={
        <Button
          label={isPromptDue ? 'Continue' : 'Got it, start'}
          variant={sessionType === 'night' ? 'night' : 'primary'}
          onPress={() => finishGuide()}
        />
      }
    >
      <BedIllustration height={height * ILLUSTRATION_HEIGHT_RATIO} accent={sessionType} />
      <View>
        <ListRow
          icon="smartphone"
          iconColor={sessionType}
          title="Phone on the mattress beside you"
          subtitle="Uncovered, with the screen on."
        />
        <ListRow
          icon="timer"
          iconColor={sessionType}
          title={STILLNESS_TITLES[sessionType]}
          subtitle={`Not asleep yet? Tap "I'm awake".`}
        />
        <ListRow
          icon="bell"
          iconColor={sessionType}
          title={isPromptDue ? 'Next, allow notifications' : 'Notifications back up the alarm'}
          subtitle="They wake you if the app gets closed."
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
