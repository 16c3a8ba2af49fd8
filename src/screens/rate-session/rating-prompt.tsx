import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/text';
import { summarizeSession } from '../../domain/history/describe-session';
import type { CompletedSession } from '../../domain/sessions/session';
import { formatDay } from '../../domain/time/format-time';
import { HOUR_MS } from '../../domain/time/units';
import { useNow } from '../../hooks/use-now';
import { COMPACT_FONT_SCALE, spacing } from '../../theme';

/** Asks about the present within an hour of the session's end, and otherwise names its day. */
export function RatingPrompt({ session }: { session: CompletedSession }): ReactElement {
  const [openedAt] = useState(useNow());
  const isRecent = openedAt - session.endedAt < HOUR_MS;
  const summary = summarizeSession(session);
  const day = formatDay(session.endedAt, openedAt, session.utcOffsetMin);
  return (
    <View style={styles.prompt}>
      <Text variant="secondary" color={session.type} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {isRecent ? summary : `${day} · ${summary}`}
      </Text>
      <Text role="heading" variant="title">
        {isRecent ? 'How do you feel?' : 'How did you feel?'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ prompt: { gap: spacing.xs } });
