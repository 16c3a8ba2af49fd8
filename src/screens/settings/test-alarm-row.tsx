import { type ReactElement, useState } from 'react';

import { ListRow } from '../../components/list-row';
import { useRuntimeState } from '../../hooks/use-runtime-state';
import { useServices } from '../../hooks/use-services';
import { PermissionNotice } from '../shared/permission-notice';
import { TestAlarmSheet } from './test-alarm-sheet';

export function TestAlarmRow(): ReactElement {
  const { ringing } = useServices();
  const testAlarmAt = useRuntimeState((state) => state.testAlarmAt);
  const [isNoticeVisible, setIsNoticeVisible] = useState(false);
  const [isInAppOnly, setIsInAppOnly] = useState(false);

  async function startTest(options: { shouldIgnoreBlock: boolean }): Promise<void> {
    setIsInAppOnly(options.shouldIgnoreBlock);
    setIsNoticeVisible((await ringing.startTestAlarm(options)) === 'blocked');
  }

  return (
    <>
      <ListRow
        icon="bell"
        title="Test alarm"
        subtitle="Rings in 10 seconds, even if locked"
        onPress={() => startTest({ shouldIgnoreBlock: false })}
      />
      {testAlarmAt !== null && (
        <TestAlarmSheet testAlarmAt={testAlarmAt} isInAppOnly={isInAppOnly} />
      )}
      <PermissionNotice
        isVisible={isNoticeVisible}
        onContinue={() => startTest({ shouldIgnoreBlock: true })}
        onGranted={() => startTest({ shouldIgnoreBlock: false })}
        onClose={() => setIsNoticeVisible(false)}
      />
    </>
  );
}
