import { type ReactElement, useState } from 'react';

import { EmptyState } from '../../components/empty-state';
import { IconButton } from '../../components/icon-button';
import { Screen } from '../../components/screen';
import { TabHeader } from '../../components/tab-header';
import { getNextAlarmAt, sortAlarms } from '../../domain/alarms/alarm-list';
import { useAlarmCommands } from '../../hooks/use-alarm-commands';
import { useNow } from '../../hooks/use-now';
import { useRuntimeState } from '../../hooks/use-runtime-state';
import { AlarmRiskLine } from '../shared/alarm-risk-line';
import { PermissionNotice } from '../shared/permission-notice';
import { AlarmCard } from './alarm-card';
import { NextAlarmLine } from './next-alarm-line';
import { NotificationsOffCard } from './notifications-off-card';
import { SilentSwitchNote } from './silent-switch-note';
import { useAlarmEditor } from './use-alarm-editor';

export function AlarmsScreen(): ReactElement {
  const alarms = useRuntimeState((state) => state.alarms);
  const now = useNow();
  const [isNoticeVisible, setIsNoticeVisible] = useState(false);
  const commands = useAlarmCommands(() => setIsNoticeVisible(true));
  const { addAlarm, editAlarm, editorSheet } = useAlarmEditor(alarms, commands);
  const nextAlarmAt = getNextAlarmAt(alarms);

  const addButton = <IconButton icon="plus" label="Add alarm" isPrimary onPress={addAlarm} />;

  return (
    <Screen hasTabBar header={<TabHeader title="Alarms" action={addButton} />}>
      {alarms.length === 0 ? (
        <EmptyState
          title="No alarms."
          message="Set one for a single morning, or for every early shift."
          action={{ label: 'Set an alarm', onPress: addAlarm }}
        />
      ) : (
        <NextAlarmLine nextAlarmAt={nextAlarmAt} now={now} />
      )}
      {nextAlarmAt !== null && (
        <>
          <NotificationsOffCard onBlocked={() => setIsNoticeVisible(true)} />
          <AlarmRiskLine isCard />
        </>
      )}
      {sortAlarms(alarms).map((alarm) => (
        <AlarmCard
          key={alarm.id}
          alarm={alarm}
          now={now}
          commands={commands}
          onEdit={() => editAlarm(alarm)}
        />
      ))}
      {nextAlarmAt !== null && <SilentSwitchNote />}
      {editorSheet}
      <PermissionNotice
        isVisible={isNoticeVisible}
        onContinue={() => setIsNoticeVisible(false)}
        onClose={() => setIsNoticeVisible(false)}
      />
    </Screen>
  );
}
