import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { BackHeader } from '../../components/back-header';
import { ListRow } from '../../components/list-row';
import { RowGroup } from '../../components/row-group';
import { Screen } from '../../components/screen';
import { Section } from '../../components/section';
import { AlarmSection } from './alarm-section';
import { DataSection } from './data-section';
import { DeleteAllRow } from './delete-all-row';
import { DetectionSection } from './detection-section';

export function SettingsScreen(): ReactElement {
  return (
    <Screen header={<BackHeader title="Settings" />}>
      <AlarmSection />
      <DetectionSection />
      <DataSection />
      <Section title="Privacy">
        <RowGroup>
          <ListRow
            icon="shield-check"
            title="Privacy and detection"
            subtitle="What's kept, and how it works"
            onPress={() => router.navigate('/settings/about')}
          />
          <DeleteAllRow />
        </RowGroup>
      </Section>
    </Screen>
  );
}
