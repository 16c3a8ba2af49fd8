import type { ReactElement } from 'react';

import type {
  NapsAfterShortNight,
  NightsAfterNap,
} from '../../../domain/insights/night-nap-comparisons';
import { formatDuration } from '../../../domain/time/format-duration';
import { preventLineBreaks } from '../../../domain/time/prevent-line-breaks';
import { ComparisonCard } from './comparison-card';

export function NightsAfterNapCard({ latencyMin, efficiency }: NightsAfterNap): ReactElement {
  return (
    <ComparisonCard
      title="Nights after a nap"
      type="night"
      comparisons={[
        { metric: 'latencyMin', comparison: latencyMin },
        { metric: 'efficiency', comparison: efficiency },
      ]}
      condition="on these nights"
      sideLabels={{ subject: 'After a nap', baseline: 'No nap' }}
      definition="A nap counts in the 12 h before bedtime."
      requirement="Track 3 nights after a nap, and 3 without."
    />
  );
}

export function NapsAfterShortNightCard({
  latencyMin,
  mood,
  medianInBedMin,
}: NapsAfterShortNight): ReactElement {
  return (
    <ComparisonCard
      title="Naps after a short night"
      type="nap"
      comparisons={[
        { metric: 'latencyMin', comparison: latencyMin },
        { metric: 'mood', comparison: mood },
      ]}
      condition="for these naps"
      sideLabels={{ subject: 'Short night', baseline: 'Longer night' }}
      definition={`Short is under your usual ${preventLineBreaks(formatDuration(medianInBedMin ?? 0))} in bed.`}
      requirement="Nap after 3 shorter and 3 longer nights."
    />
  );
}
