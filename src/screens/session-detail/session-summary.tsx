import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';

import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { Text } from '../../components/text';
import { getSleepOutcome, type SessionDetail } from '../../domain/history/history';
import { findAwakenings } from '../../domain/history/movement';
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
  const hasMovement = epochs.length > 0;
  const shouldCountAwakenings =
    session.type === 'night' && hasMovement && getSleepOutcome(session) === 'slept';
  const awakenings = useMemo(
    () => (shouldCountAwakenings ? findAwakenings(session, epochs) : []),
    [epochs, session, shouldCountAwakenings],
  );
  const openCorrection = (): void => router.navigate(`/sessions/${session.id}/edit`);

  return (
    <>
      {session.isEndUnconfirmed && (
        <Card>
          <Text role="heading" variant="heading">
            When did you get up?
          </Text>
          <Text variant="secondary" color="secondary">
            This night ended by itself after 16 hours. It stays out of Insights until you correct
            its end.
          </Text>
          <Button label="Correct the end" variant="night" size="small" onPress={openCorrection} />
        </Card>
      )}
      <SleepHero session={session} />
      {hasMovement ? (
        <MovementCard session={session} epochs={epochs} awakenings={awakenings} />
      ) : (
        <UntrackedCard session={session} />
      )}
      <MetricCards
        session={session}
        usualLatencyMin={usualLatencyMin}
        awakenings={shouldCountAwakenings ? awakenings : null}
      />
      <TimesCard session={session} onCorrect={openCorrection} />
      <RatingCard session={session} tags={tags} />
    </>
  );
}
