import type { ReactElement } from 'react';

import { RowGroup } from '../../components/row-group';
import { Section } from '../../components/section';
import { SwitchRow } from '../../components/switch-row';
import { RAMP_SEC } from '../../domain/alarms/sounds';
import { useServices } from '../../hooks/use-services';
import { useSettings, useUpdateSettings } from '../../hooks/use-settings';
import { SoundRow } from './sound-row';
import { TestAlarmRow } from './test-alarm-row';

const IPHONE_QUIET_WAKE_LIMIT =
  'If the app is closed or your iPhone is locked, Quiet wake rings with sound at once.';

export function AlarmSection(): ReactElement {
  const { platform } = useServices();
  const { rampSec, isQuietWakeEnabled } = useSettings();
  const { save } = useUpdateSettings();
  return (
    <Section title="Alarm" footnote={platform === 'ios' ? IPHONE_QUIET_WAKE_LIMIT : undefined}>
      <RowGroup>
        <SoundRow />
        <TestAlarmRow />
        <SwitchRow
          icon="volume-2"
          title="Volume ramp"
          subtitle={`Rises over ${RAMP_SEC} seconds`}
          isOn={rampSec > 0}
          onChange={(isOn) => save({ rampSec: isOn ? RAMP_SEC : 0 })}
        />
        <SwitchRow
          icon="vibrate"
          title="Quiet wake"
          subtitle="Vibrates for a minute first, so a baby or partner can sleep on"
          isOn={isQuietWakeEnabled}
          onChange={(isOn) => save({ isQuietWakeEnabled: isOn })}
        />
      </RowGroup>
    </Section>
  );
}
