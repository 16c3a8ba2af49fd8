import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '../../components/list-row';
import { RowGroup } from '../../components/row-group';
import { Section } from '../../components/section';
import { useExport } from '../../hooks/use-export';
import { useTags } from '../../hooks/use-tags';
import { ExportSheet } from './export-sheet';

export function DataSection(): ReactElement {
  const tagCount = useTags().data?.length;
  const { state, startExport, dismiss } = useExport();
  return (
    <Section title="Your data">
      <RowGroup>
        <ListRow
          icon="tag"
          title="Tags"
          value={tagCount ? String(tagCount) : undefined}
          onPress={() => router.navigate('/settings/tags')}
        />
        <ListRow
          icon="share"
          title="Export backup"
          subtitle="Everything, in one file you can restore"
          onPress={() => startExport('backup')}
        />
        <ListRow
          icon="file-spreadsheet"
          title="Export CSV"
          subtitle="Your sessions, for a spreadsheet"
          onPress={() => startExport('spreadsheet')}
        />
        <ListRow
          icon="file-down"
          title="Import"
          subtitle="A backup, or another app's history"
          onPress={() => router.navigate('/settings/import')}
        />
      </RowGroup>
      <ExportSheet state={state} onRetry={startExport} onDismiss={dismiss} />
    </Section>
  );
}
