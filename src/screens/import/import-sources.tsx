import type { ReactElement } from 'react';

import { ListRow } from '../../components/list-row';
import { RowGroup } from '../../components/row-group';
import { Section } from '../../components/section';
import { Text } from '../../components/text';

export function ImportSources(): ReactElement {
  return (
    <>
      <Text role="heading" variant="title">
        Bring your history
      </Text>
      <Text color="secondary">
        You’ll see what’s in the file before anything is added. What’s already here stays as it is.
      </Text>
      <Section title="From this app">
        <RowGroup>
          <ListRow
            icon="sunrise"
            title="A backup"
            subtitle="Sessions, movement, tags, alarms and settings"
          />
        </RowGroup>
      </Section>
      <Section title="From another app">
        <RowGroup>
          <ListRow
            icon="moon"
            iconColor="night"
            title="Sleep Cycle"
            subtitle="Its CSV export, with moods and sleep notes"
          />
          <ListRow
            icon="moon"
            iconColor="night"
            title="Sleep as Android"
            subtitle="The CSV file inside its ZIP backup"
          />
          <ListRow
            icon="moon"
            iconColor="night"
            title="Plees Tracker"
            subtitle="Its CSV export, with ratings"
          />
        </RowGroup>
      </Section>
    </>
  );
}
