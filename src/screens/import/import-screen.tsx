import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';

import { BackHeader, navigateBack } from '../../components/back-header';
import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { OutcomeView } from '../../components/outcome-view';
import { Screen } from '../../components/screen';
import { hasAdditions, type ImportReport } from '../../domain/import/plan-merge';
import { showToast } from '../../hooks/show-toast';
import { type ImportState, useImport } from '../../hooks/use-import';
import { useServices } from '../../hooks/use-services';
import { PermissionNotice } from '../shared/permission-notice';
import { ImportProgress } from './import-progress';
import { ImportSources } from './import-sources';
import { ImportSummary } from './import-summary';

export function ImportScreen(): ReactElement {
  const { readiness, runtime } = useServices();
  const { state, chooseFile, saveImport } = useImport();
  const [isAlarmBlocked, setIsAlarmBlocked] = useState(false);
  const closeNotice = (): void => setIsAlarmBlocked(false);
  usePreventRemove(state.status === 'saving', () => showToast('Still importing'));

  async function importFile(preview: ImportReport): Promise<void> {
    const hasEnabledAlarm = preview.plan.addedAlarms.some(({ isEnabled }) => isEnabled);
    // The permission comes first, because iOS refuses to schedule without it.
    const isPermissionGranted = hasEnabledAlarm && (await readiness.requestPermission());
    if ((await saveImport(preview)) && hasEnabledAlarm) {
      setIsAlarmBlocked(!isPermissionGranted || runtime.getState().hasSchedulingFailed);
    }
  }

  return (
    <Screen
      header={<BackHeader title="Import" />}
      footer={<ImportActions state={state} onChooseFile={chooseFile} onImport={importFile} />}
    >
      <ImportBody state={state} onChooseFile={chooseFile} />
      <PermissionNotice isVisible={isAlarmBlocked} onContinue={closeNotice} onClose={closeNotice} />
    </Screen>
  );
}

interface ImportBodyProps {
  state: ImportState;
  onChooseFile: () => Promise<void>;
}

function ImportBody({ state, onChooseFile }: ImportBodyProps): ReactElement {
  switch (state.status) {
    case 'idle':
      return <ImportSources onChooseFile={onChooseFile} />;
    case 'reading':
    case 'saving':
      return <ImportProgress {...state} />;
    case 'refused':
      return (
        <OutcomeView
          icon="circle-alert"
          color="negative"
          title="Nothing was imported"
          message={state.message}
        />
      );
    case 'ready':
    case 'saved':
      return <ImportSummary report={state.report} isSaved={state.status === 'saved'} />;
    case 'saveFailed':
      return (
        <>
          <Banner
            tone="error"
            message="Couldn't save, so nothing was changed. Check that there's free space, then try again."
          />
          <ImportSummary report={state.report} isSaved={false} />
        </>
      );
  }
}

interface ImportActionsProps extends ImportBodyProps {
  onImport: (preview: ImportReport) => Promise<void>;
}

function ImportActions({ state, onChooseFile, onImport }: ImportActionsProps): ReactElement | null {
  switch (state.status) {
    case 'idle':
      return <Button label="Choose file" onPress={onChooseFile} />;
    case 'reading':
    case 'saving':
      return null;
    case 'refused':
      return <Button label="Choose another file" onPress={onChooseFile} />;
    case 'ready':
    case 'saveFailed':
    case 'saved':
      return (
        <>
          {state.status !== 'saved' && hasAdditions(state.report.plan) ? (
            <Button label="Import" onPress={() => onImport(state.report)} />
          ) : (
            <Button label="Done" onPress={navigateBack} />
          )}
          <Button label="Choose another file" variant="text" onPress={onChooseFile} />
        </>
      );
  }
}
