import type { ReactElement } from 'react';

import { BackHeader, navigateBack } from '../../components/back-header';
import { Button } from '../../components/button';
import { OutcomeView } from '../../components/outcome-view';
import { Screen } from '../../components/screen';
import { usePlacementTest } from '../../hooks/use-placement-test';
import { useReadiness } from '../../hooks/use-readiness';
import { NO_SENSOR_OUTCOME } from './describe-result';
import { PlacementCountdown } from './placement-countdown';
import { PlacementIntro } from './placement-intro';
import { ResultActions, ResultView } from './result-view';

const TITLE = 'Test placement';

export function PlacementScreen(): ReactElement {
  const isSensorMissing = useReadiness()?.isSensorAvailable === false;
  const { progress, startTest, cancelTest } = usePlacementTest();
  const header = <BackHeader title={TITLE} />;

  if (isSensorMissing) {
    return (
      <Screen header={header} footer={<Button label="Done" onPress={navigateBack} />}>
        <OutcomeView {...NO_SENSOR_OUTCOME} />
      </Screen>
    );
  }
  if (progress === null) {
    return (
      <Screen
        header={header}
        footer={<Button label="Start test" haptic="impact" onPress={startTest} />}
      >
        <PlacementIntro />
      </Screen>
    );
  }
  if (progress.status === 'running') {
    // No footer button, which a double tap on "Start test" or the bedding could press.
    return (
      <Screen header={<BackHeader title={TITLE} onBack={cancelTest} />}>
        <PlacementCountdown phase={progress.phase} />
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={<ResultActions result={progress.result} onRetry={startTest} />}>
      <ResultView result={progress.result} />
    </Screen>
  );
}
