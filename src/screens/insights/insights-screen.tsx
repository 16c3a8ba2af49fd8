import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '../../components/screen';
import { SegmentedControl } from '../../components/segmented-control';
import { TabHeader } from '../../components/tab-header';
import { HistoryList } from '../history/history-list';
import { Overview } from './overview';

const SECTION_OPTIONS = [
  { value: 'overview', label: 'Overview' },
  { value: 'history', label: 'History' },
] as const;

type Section = (typeof SECTION_OPTIONS)[number]['value'];

export function InsightsScreen(): ReactElement {
  const [section, setSection] = useState<Section>('overview');
  return (
    <Screen
      hasTabBar
      isScrollable={false}
      contentStyle={styles.content}
      header={
        <>
          <TabHeader title="Insights" />
          <SegmentedControl
            label="Section"
            options={SECTION_OPTIONS}
            value={section}
            onChange={setSection}
          />
        </>
      }
    >
      {section === 'overview' ? <Overview /> : <HistoryList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Both sections scroll, and have their own margins.
  content: { paddingHorizontal: 0 },
});
