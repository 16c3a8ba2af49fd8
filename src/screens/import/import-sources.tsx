import type { ReactElement } from 'react';

import { ListRow } from '../../components/list-row';
import { RowGroup } from '../../components/row-group';
import { Section } from '../../components/section';
import { Text } from '../../components/text';

const OTHER_APPS = [
  { title: 'Sleep Cycle', subtitle: 'Its CSV export' },
  { title: 'Sleep as Android', subtitle: 'The CSV file inside its ZIP backup' },
  { title: 'Plees Tracker', subtitle: 'Its CSV export' },
];

/** Every row opens the same file picker, since the file's content decides how it is read. */
export function ImportSources({
  onChooseFile,
}: {
  onChooseFile: () => Promise<void>;
}): ReactElement {
  return (
    <>
      <Text role="heading" variant="title">
        Bring your history
      </Text>
      <Text color="secondary">
        You&apos;ll see a summary before anything is added, and what&apos;s already here stays as it
        is.
      </Text>
      <Section title="From this app">
        <RowGroup>
          <ListRow
            icon="sunrise"
            title="A backup"
            subtitle="Sessions, tags, alarms and settings"
            onPress={onChooseFile}
          />
        </RowGroup>
      </Section>
      <Section title="From another app">
        <RowGroup>
          {OTHER_APPS.map((app) => (
            <ListRow
              key={app.title}
              {...app}
              icon="moon"
              iconColor="night"
              onPress={onChooseFile}
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}
