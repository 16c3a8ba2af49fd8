import type { ReactElement } from 'react';

import { Button } from '../../components/button';
import { Numeral } from '../../components/numeral';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import { formatCount } from '../../domain/time/format-duration';
import { type Instant, SECOND_MS } from '../../domain/time/units';
import { useNow } from '../../hooks/use-now';
import { useServices } from '../../hooks/use-services';
import { useSettings } from '../../hooks/use-settings';
import { AlarmRiskLine } from '../shared/alarm-risk-line';

interface TestAlarmSheetProps {
  testAlarmAt: Instant;
  /** True when notifications are blocked, so that only the open app can ring. */
  isInAppOnly: boolean;
}

export function TestAlarmSheet({ testAlarmAt, isInAppOnly }: TestAlarmSheetProps): ReactElement {
  const { platform, ringing } = useServices();
  const { isQuietWakeEnabled } = useSettings();
  const remainingSec = Math.max(0, (testAlarmAt - useNow(SECOND_MS, testAlarmAt)) / SECOND_MS);
  const isIosNotification = platform === 'ios' && !isInAppOnly;
  return (
    <Sheet
      isVisible
      title={isInAppOnly ? 'Keep the app open' : 'Lock your phone now'}
      onClose={ringing.cancelTestAlarm}
      hasCloseButton={false}
      footer={<Button label="Cancel test" variant="secondary" onPress={ringing.cancelTestAlarm} />}
    >
      <Numeral
        isTabular
        role="timer"
        text={`${formatCount(remainingSec, 'second')} until it rings`}
        size={72}
        unitSize={20}
        color="nap"
      />
      <Text color="secondary">
        It rings the way a real alarm does, with your sound and volume.
        {isIosNotification && ' The silent switch mutes it while your iPhone is locked.'}
        {!isIosNotification && isQuietWakeEnabled && ' It vibrates for a minute first.'}
      </Text>
      <AlarmRiskLine />
    </Sheet>
  );
}
