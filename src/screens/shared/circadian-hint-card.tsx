import type { ReactElement } from 'react';

import { Card } from '../../components/card';
import { ListRow } from '../../components/list-row';
import {
  type CircadianHint,
  getNextNapWindow,
  type NapWindow,
} from '../../domain/insights/circadian-hint';
import { preventLineBreaks } from '../../domain/time/prevent-line-breaks';
import { useCircadianHint } from '../../hooks/use-circadian-hint';
import { useNow } from '../../hooks/use-now';
import { useTimeFormat } from '../../hooks/use-time-format';

const REASONS: Record<CircadianHint['basis'], string> = {
  default: 'when energy often dips',
  typicalWakeTime: '6–8 h after you wake',
  latestWakeTime: 'from your last wake time',
};

const OPENINGS: Record<NapWindow['timing'], string> = {
  now: 'Now:',
  today: 'Try',
  tomorrow: 'Tomorrow:',
};

/** Suggests when to nap. Renders nothing once the user has rated 5 naps. */
export function CircadianHintCard(): ReactElement | null {
  const hint = useCircadianHint();
  return hint && <HintCard hint={hint} />;
}

function HintCard({ hint }: { hint: CircadianHint }): ReactElement {
  const { formatTime } = useTimeFormat();
  const { timing, startAt, endAt } = getNextNapWindow(hint, useNow());
  const range = preventLineBreaks(`${formatTime(startAt)}–${formatTime(endAt)}`);
  return (
    <Card isList accessible>
      <ListRow
        icon="sunset"
        title="A good time to nap"
        subtitle={`${OPENINGS[timing]} ${range}, ${REASONS[hint.basis]}.`}
      />
    </Card>
  );
}
