import { type ReactElement, useState } from 'react';

import { ListRow } from '../../components/list-row';
import { RowGroup } from '../../components/row-group';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import { formatDuration } from '../../domain/time/format-duration';
import { useSettings, useUpdateSettings } from '../../hooks/use-settings';

const CUTOFF_OPTIONS_MIN = [null, 30, 45, 60, 90, 120, 180];

export function CutoffRow(): ReactElement {
  const { defaultDeadlineMin } = useSettings();
  const { save } = useUpdateSettings();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  async function selectCutoff(cutoffMin: number | null): Promise<void> {
    if (await save({ defaultDeadlineMin: cutoffMin })) setIsSheetVisible(false);
  }

  return (
    <>
      <ListRow
        icon="alarm-clock-check"
        title="Default cutoff"
        value={formatCutoff(defaultDeadlineMin)}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title="Default cutoff"
        onClose={() => setIsSheetVisible(false)}
      >
        <Text color="secondary">
          Sets &quot;Wake me by&quot; for each nap, this long after you tap Start. You&apos;re woken
          by then, asleep or not.
        </Text>
        <RowGroup role="radiogroup" aria-label="Default cutoff">
          {CUTOFF_OPTIONS_MIN.map((cutoffMin) => (
            <ListRow
              key={formatCutoff(cutoffMin)}
              title={formatCutoff(cutoffMin)}
              isChecked={cutoffMin === defaultDeadlineMin}
              onPress={() => selectCutoff(cutoffMin)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}

function formatCutoff(cutoffMin: number | null): string {
  return cutoffMin === null ? 'Off' : formatDuration(cutoffMin);
}
