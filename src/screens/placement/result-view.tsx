import type { ReactElement } from 'react';

import { navigateBack } from '../../components/back-header';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { ListRow } from '../../components/list-row';
import { OutcomeView } from '../../components/outcome-view';
import type { Sensitivity } from '../../domain/detection/epoch';
import type { PlacementResult } from '../../domain/placement/evaluate-placement';
import { showToast } from '../../hooks/show-toast';
import { useSettings, useUpdateSettings } from '../../hooks/use-settings';
import { SENSITIVITY_LABELS } from '../shared/sensitivity-labels';
import { ActivityCard } from './activity-card';
import { describeResult } from './describe-result';

export function ResultView({ result }: { result: PlacementResult }): ReactElement {
  const { sensitivity } = useSettings();
  return (
    <>
      <OutcomeView {...describeResult(result)} />
      {result.outcome === 'felt' && (
        <Card isList>
          <ListRow
            icon="activity"
            title={`Suggested sensitivity: ${SENSITIVITY_LABELS[result.sensitivity]}`}
            subtitle={
              result.sensitivity === sensitivity
                ? "That's your setting"
                : `Your setting is ${SENSITIVITY_LABELS[sensitivity]}`
            }
          />
        </Card>
      )}
      {'activity' in result && <ActivityCard {...result.activity} />}
    </>
  );
}

interface ResultActionsProps {
  result: PlacementResult;
  onRetry: () => void;
}

export function ResultActions({ result, onRetry }: ResultActionsProps): ReactElement {
  const { sensitivity } = useSettings();
  const { save } = useUpdateSettings();

  async function applySensitivity(suggestion: Sensitivity): Promise<void> {
    if (!(await save({ sensitivity: suggestion }))) return;
    showToast(`Sensitivity set to ${SENSITIVITY_LABELS[suggestion]}`);
  }

  if (result.outcome !== 'felt') return <Button label="Test again" onPress={onRetry} />;
  return (
    <>
      {result.sensitivity === sensitivity ? (
        <Button label="Done" onPress={navigateBack} />
      ) : (
        <Button
          label={`Use ${SENSITIVITY_LABELS[result.sensitivity]}`}
          onPress={() => applySensitivity(result.sensitivity)}
        />
      )}
      <Button label="Test again" variant="text" onPress={onRetry} />
    </>
  );
}
