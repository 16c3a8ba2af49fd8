import { type ReactElement, useState } from 'react';

import { Banner } from '../../components/banner';
import { Card } from '../../components/card';
import { FieldError } from '../../components/field-error';
import { Screen } from '../../components/screen';
import { SegmentedControl } from '../../components/segmented-control';
import { SwitchRow } from '../../components/switch-row';
import { TabHeader } from '../../components/tab-header';
import { getNextTimeOfDay } from '../../domain/alarms/next-occurrence';
import { GENTLE_WAKE_WINDOW_MS } from '../../domain/sessions/session-alarm';
import { getDeadlineError, type NightSetup } from '../../domain/sessions/session-setup';
import type { TimeOfDay } from '../../domain/time/local-time';
import { HOUR_MS, type Instant } from '../../domain/time/units';
import { useReadiness } from '../../hooks/use-readiness';
import { useSettings } from '../../hooks/use-settings';
import { useTimeFormat } from '../../hooks/use-time-format';
import { DEADLINE_ERROR_MESSAGES } from '../shared/deadline-error-messages';
import { NO_SENSOR_MESSAGES } from '../shared/no-sensor-messages';
import { StartFooter } from '../shared/start-footer';
import { TagPicker } from '../shared/tag-picker';
import { useSetupNow } from '../shared/use-setup-now';
import { NightDial } from './night-dial';

/** A wake time further away is probably left over from another shift, or has AM and PM swapped. */
const DISTANT_WAKE_HOURS = 14;

const ALARM_OPTIONS = [
  { value: true, label: 'Wake time' },
  { value: false, label: 'No alarm' },
];

export function NightScreen(): ReactElement {
  const settings = useSettings();
  const { now, refreshNow } = useSetupNow();
  const { formatTime } = useTimeFormat();
  const isSensorMissing = useReadiness('night')?.isSensorAvailable === false;
  const [hasAlarm, setHasAlarm] = useState(true);
  const [tagIds, setTagIds] = useState<string[]>([]);
  // Until the user changes them, these follow the previous night's choices.
  const [wakeTime = settings.nightWakeTime, setWakeTime] = useState<TimeOfDay>();
  const [isGentleWakeOn = settings.isGentleWakeEnabled, setIsGentleWakeOn] = useState<boolean>();

  function getSetupAt(startedAt: Instant): NightSetup {
    const wakeTargetAt = hasAlarm ? getNextTimeOfDay(wakeTime, startedAt) : null;
    return { type: 'night', wakeTargetAt, isGentleWakeEnabled: hasAlarm && isGentleWakeOn, tagIds };
  }

  const setup = getSetupAt(now);
  const { wakeTargetAt } = setup;
  const deadlineError = getDeadlineError(setup, now);
  const isWakeTimeDistant =
    wakeTargetAt !== null && wakeTargetAt - now > DISTANT_WAKE_HOURS * HOUR_MS;

  return (
    <Screen
      hasTabBar
      header={<TabHeader title="Night" />}
      footer={
        <StartFooter
          sessionType="night"
          latestAlarmAt={wakeTargetAt}
          error={deadlineError && 'Change the wake time to start'}
          warning={
            isWakeTimeDistant ? `That's over ${DISTANT_WAKE_HOURS} hours away. Is it right?` : null
          }
          usesSensor={!isSensorMissing}
          createSetup={() => getSetupAt(refreshNow())}
        />
      }
    >
      {isSensorMissing && <Banner tone="warning" message={NO_SENSOR_MESSAGES.night} />}
      <NightDial
        now={now}
        wakeTargetAt={wakeTargetAt}
        onChange={(time) => {
          refreshNow();
          setWakeTime(time);
        }}
      />
      <FieldError message={deadlineError && DEADLINE_ERROR_MESSAGES[deadlineError]} />
      <SegmentedControl
        label="Alarm"
        options={ALARM_OPTIONS}
        value={hasAlarm}
        onChange={setHasAlarm}
      />
      {wakeTargetAt !== null && !isSensorMissing && (
        <Card isList>
          <SwitchRow
            icon="sunrise"
            accent="night"
            title="Gentle wake"
            subtitle={`When you stir, from ${formatTime(Math.max(now, wakeTargetAt - GENTLE_WAKE_WINDOW_MS))}`}
            isOn={isGentleWakeOn}
            onChange={setIsGentleWakeOn}
          />
        </Card>
      )}
      <TagPicker accent="night" selectedTagIds={tagIds} onChange={setTagIds} />
    </Screen>
  );
}
