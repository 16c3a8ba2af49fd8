import { reloadAppAsync } from 'expo';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Button } from '../../src/components/button';
import { Card } from '../../src/components/card';
import { SheetPanel } from '../../src/components/sheet-panel';
import { SwitchRow } from '../../src/components/switch-row';
import type { DevOptions } from '../dev-options';
import type { DevPhone } from '../dev-phone';
import { insertSeed } from '../insert-seed';
import { FIVE_YEAR_DAY_COUNT, MONTH_DAY_COUNT } from '../sample-data/insert-sample-data';
import { type ChipOption, OptionChips } from './option-chips';

const MOTION_SOURCES: ChipOption<DevOptions['motionSource']>[] = [
  { value: 'fallsAsleep', label: 'Asleep in 4 min' },
  { value: 'brokenSleep', label: 'Broken sleep' },
  { value: 'moving', label: 'Moving' },
  { value: 'still', label: 'Still' },
  { value: 'noSamples', label: 'No samples' },
  { value: 'sensor', label: 'Real sensor' },
];

const CLOCK_SPEEDS: ChipOption<DevOptions['clockSpeed']>[] = [
  { value: 'auto', label: 'Auto' },
  { value: 1, label: '1×' },
  { value: 10, label: '10×' },
  { value: 60, label: '60×' },
  { value: 600, label: '600×' },
];

const SAMPLE_DAY_COUNTS: ChipOption<number>[] = [
  { value: 0, label: 'None' },
  { value: MONTH_DAY_COUNT, label: 'A month' },
  { value: FIVE_YEAR_DAY_COUNT, label: 'Five years' },
];

interface DevMenuProps {
  phone: DevPhone;
  onClose: () => void;
}

export function DevMenu({ phone, onClose }: DevMenuProps): ReactElement {
  const [options, setOptions] = useState(phone.getOptions);
  const [isReplacingData, setIsReplacingData] = useState(false);
  const { bulkWrites } = phone.services;

  function changeOptions(changes: Partial<DevOptions>): void {
    phone.setOptions(changes);
    setOptions(phone.getOptions());
  }

  async function deleteAllData(): Promise<void> {
    changeOptions({ databaseFault: 'none' });
    await bulkWrites.deleteAllData();
  }

  async function replaceData(dayCount: number): Promise<void> {
    setIsReplacingData(true);
    await deleteAllData();
    if (dayCount > 0) {
      await bulkWrites.writeAndReload((transaction) =>
        insertSeed(transaction, { sampleData: { dayCount } }, phone.clock.getNow()),
      );
    }
    onClose();
  }

  async function resetApp(): Promise<void> {
    await deleteAllData();
    localStorage.clear();
    await reloadAppAsync();
  }

  return (
    <SafeAreaProvider style={StyleSheet.absoluteFill}>
      <SheetPanel title="Developer menu" onClose={onClose}>
        <OptionChips
          title="Motion"
          options={MOTION_SOURCES}
          value={options.motionSource}
          onSelect={(motionSource) => changeOptions({ motionSource })}
        />
        <OptionChips
          title="Clock speed"
          caption="Auto is fast only while a session runs."
          options={CLOCK_SPEEDS}
          value={options.clockSpeed}
          onSelect={(clockSpeed) => changeOptions({ clockSpeed })}
        />
        <OptionChips
          title="Sample data"
          caption={isReplacingData ? 'Replacing…' : 'Replaces everything in the app.'}
          options={SAMPLE_DAY_COUNTS}
          onSelect={replaceData}
        />
        <Card isList>
          <SwitchRow
            title="Permission denied"
            isOn={options.permission === 'denied'}
            onChange={(isOn) => changeOptions({ permission: isOn ? 'denied' : 'granted' })}
          />
          <SwitchRow
            title="Sensor missing"
            isOn={!options.isSensorPresent}
            onChange={(isOn) => changeOptions({ isSensorPresent: !isOn })}
          />
          <SwitchRow
            title="Failing writes"
            isOn={options.databaseFault === 'failingWrites'}
            onChange={(isOn) => changeOptions({ databaseFault: isOn ? 'failingWrites' : 'none' })}
          />
        </Card>
        <Button
          label="Reset data, clock and options"
          variant="secondary"
          size="small"
          onPress={resetApp}
        />
      </SheetPanel>
    </SafeAreaProvider>
  );
}
