import { type ReactElement, useState } from 'react';

import { Button } from '../../components/button';
import { ListRow } from '../../components/list-row';
import { Numeral } from '../../components/numeral';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import { type Instant, SECOND_MS } from '../../domain/time/units';
import { useNow } from '../../hooks/use-now';
import { useRuntimeState } from '../../hooks/use-runtime-state';
import { useServices } from '../../hooks/use-services';
import { useSettings } from '../../hooks/use-settings';
import { AlarmRiskLine } from '../shared/alarm-risk-line';
import { PermissionNotice } from '../shared/permission-notice';

export function TestAlarmRow(): ReactElement {
  const { ringing } = useServices();
  const testAlarmAt = useRuntimeState((state) => state.testAlarmAt);
  const [isBlocked, setIsBlocked] = useState(false);

  async function startTest(): Promise<void> {
    setIsBlocked((await ringing.startTestAlarm()) === 'blocked');
  }

  return (
    <>
      <ListRow
        icon="bell"
        title="Test alarm"
        subtitle="Rings in 10 seconds, so you can lock your phone and listen"
        onPress={startTest}
      />
      {testAlarmAt !== null && (
        <CountdownSheet testAlarmAt={testAlarmAt} onCancel={ringing.cancelTestAlarm} />
      )}
      <PermissionNotice
        isVisible={isBlocked}
        onContinue={startTest}
        onClose={() => setIsBlocked(false)}
      />
    </>
  );
}

interface CountdownSheetProps {
  testAlarmAt: Instant;
  onCancel: () => Promise<void>;
}

function CountdownSheet({ testAlarmAt, onCancel }: CountdownSheetProps): ReactElement {
  const { platform } = useServices();
  const { isQuietWakeEnabled } = useSettings();
  const remainingSec = Math.max(0, (testAlarmAt - useNow(SECOND_MS, testAlarmAt)) / SECOND_MS);
  return (
    <Sheet
      isVisible
      title="Lock your phone now"
      onClose={onCancel}
      hasCloseButton={false}
      footer={<Button label="Cancel test" variant="secondary" onPress={onCancel} />}
    >
      <Numeral
        role="timer"
        text={`${remainingSec} s until it rings`}
        size={72}
        unitSize={20}
        color="nap"
      />
      <Text color="secondary">
        It rings the way a real alarm does, with your sound and volume.
        {platform === 'ios' && ' While your iPhone is locked, the silent switch mutes it.'}
        {platform === 'android' &&
          isQuietWakeEnabled &&
          ' With Quiet wake, it vibrates for a minute first.'}
      </Text>
      <AlarmRiskLine />
    </Sheet>
  );
}
