import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { Button } from '../../components/button';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import { useServices } from '../../hooks/use-services';

interface PermissionNoticeProps {
  isVisible: boolean;
  /** "Continue with the app open". */
  onContinue: () => unknown;
  /** Called when the user returns to the app with the permission granted. */
  onGranted?: () => unknown;
  onClose: () => void;
}

/** Shown when the notification permission is missing, or the OS refused to schedule an alarm. */
export function PermissionNotice({
  isVisible,
  onContinue,
  onGranted = onContinue,
  onClose,
}: PermissionNoticeProps): ReactElement {
  const { lifecycle, readiness } = useServices();
  const handleGranted = useEffectEvent(() => onGranted());

  useEffect(() => {
    if (!isVisible) return;
    return lifecycle.subscribe(async (isInForeground) => {
      if (isInForeground && (await readiness.getReadiness()).isPermissionGranted) handleGranted();
    });
  }, [isVisible, lifecycle, readiness]);

  return (
    <Sheet
      isVisible={isVisible}
      title="Alarms can't ring while the app is closed"
      onClose={onClose}
      footer={
        <>
          <Button label="Open settings" onPress={() => readiness.openSettings()} />
          <Button label="Continue with the app open" variant="text" onPress={onContinue} />
        </>
      }
    >
      <Text color="secondary">
        Your phone isn&apos;t letting this app schedule alarms. Allow its notifications in Settings,
        and it can wake you even when the phone is locked.
      </Text>
    </Sheet>
  );
}
