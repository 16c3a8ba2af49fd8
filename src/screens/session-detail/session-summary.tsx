import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { Text } from '../../components/text';
import type { SessionDetail } from '../../domain/history/history';
import { MetricCards } from './metric-cards';
import { MovementCard } from './movement-card';
import { RatingCard } from './rating-card';
import { SleepHero } from './sleep-hero';
import { TimesCard } from './times-card';
import { UntrackedCard } from './untracked-card';

/** The scrolling content of Session Detail. */
export function SessionSummary({
  session,
  tags,
  epochs,
  usualLatencyMin,
}: SessionDetail): ReactElement {
  const openCorrection = (): void => router.navigate(`/sessions/${session.id}/edit`);

  return (
    <>
      {session.isEndUnconfirmed && (
        <Card>
          <Text role="heading" variant="heading">
            When did you get up?
          </Text>
          <Text variant="secondary" color="secondary">
            This night ended by itself after 16 hours. It stays out of Insights until you set the
            end time.
          </Text>
          <Button label="Set the end time" variant="night" size="small" onPress={openCorrection} />
        </Card>
      )}
      <SleepHero session={session} />
      {epochs.length > 0 ? (
        <MovementCard session={session} epochs={epochs} />
      ) : (
        <UntrackedCard session={session} />
      )}
      <MetricCards session={session} usualLatencyMin={usualLatencyMin} />
      <TimesCard session={session} onCorrect={openCorrection} />
      <RatingCard session={session} tags={tags} />
    </>
  );
}
