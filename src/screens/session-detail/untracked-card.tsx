import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/card';
import { Icon, type IconName } from '../../components/icon';
import { Text } from '../../components/text';
import type { CompletedSession, SessionSource } from '../../domain/sessions/session';
import { colors, radii, spacing } from '../../theme';

const SOURCES: Record<SessionSource, { icon: IconName; title: string; message: string }> = {
  sensor: {
    icon: 'activity',
    title: 'No movement data',
    message: 'The phone recorded no movement for this time.',
  },
  timer: {
    icon: 'timer',
    title: 'Plain timer',
    message: 'It ran without the motion sensor, so there is no movement to show.',
  },
  manual: {
    icon: 'pencil',
    title: 'Added by hand',
    message: 'The figures come from the times you entered.',
  },
  import: {
    icon: 'file-down',
    title: 'Imported',
    message: 'The figures come from another app, without its movement data.',
  },
};

/** Takes the place of the movement chart for a session without epochs. */
export function UntrackedCard({ session }: { session: CompletedSession }): ReactElement {
  const { icon, title, message } = SOURCES[session.source];
  return (
    <Card style={styles.card}>
      <View style={styles.badge}>
        <Icon name={icon} color={session.type} />
      </View>
      <View style={styles.texts}>
        <Text role="heading" variant="label">
          {title}
        </Text>
        <Text variant="secondary" color="secondary">
          {message}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  badge: { padding: spacing.md, borderRadius: radii.full, backgroundColor: colors.divider },
  texts: { flex: 1 },
});
