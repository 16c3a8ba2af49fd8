import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Card } from '../../components/card';
import { ListRow } from '../../components/list-row';
import { useReadiness } from '../../hooks/use-readiness';
import { useRuntimeState } from '../../hooks/use-runtime-state';
import { useServices } from '../../hooks/use-services';

interface NotificationsOffCardProps {
  /** Called when a press could not lift the block, which leaves the system settings. */
  onBlocked: () => void;
}

/** Shown for as long as alarms cannot ring with the app closed. */
export function NotificationsOffCard({
  onBlocked,
}: NotificationsOffCardProps): ReactElement | null {
  const { readiness, runtime } = useServices();
  const queryClient = useQueryClient();
  const isPermissionMissing = useReadiness()?.isPermissionGranted === false;
  const hasSchedulingFailed = useRuntimeState((state) => state.hasSchedulingFailed);
  if (!isPermissionMissing && !hasSchedulingFailed) return null;

  // Alarms restored from a backup can be on before the system's prompt has ever been shown.
  async function requestPermission(): Promise<void> {
    const isGranted = await readiness.requestPermission();
    await queryClient.invalidateQueries({ queryKey: ['readiness'] });
    if (!isGranted || runtime.getState().hasSchedulingFailed) onBlocked();
  }

  return (
    <Card isList>
      <ListRow
        icon="bell-off"
        iconColor="negative"
        title="Allow notifications"
        titleColor="negative"
        subtitle="Alarms ring only while the app is open"
        onPress={requestPermission}
      />
    </Card>
  );
}
