import type { ReactElement } from 'react';

import { Banner } from '../../components/banner';
import { useServices } from '../../hooks/use-services';

export function SilentSwitchNote(): ReactElement | null {
  if (useServices().platform !== 'ios') return null;
  return (
    <Banner
      icon="bell-off"
      message="The silent switch mutes alarms while the app is closed or the phone is locked."
    />
  );
}
