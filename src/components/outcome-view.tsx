import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Accent, getTint, radii, spacing } from '../theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

export interface Outcome {
  icon: IconName;
  color: Accent | 'positive' | 'negative';
  title: string;
  message: string;
}

/** The result of a task, centered in the available space and announced when it appears. */
export function OutcomeView({ icon, color, title, message }: Outcome): ReactElement {
  useAnnouncement(`${title}. ${message}`);
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: getTint(color) }]}>
        <Icon name={icon} size={34} color={color} />
      </View>
      <Text role="heading" variant="subtitle" align="center">
        {title}
      </Text>
      <Text color="secondary" align="center" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  message: { maxWidth: 320 },
  badge: { padding: spacing.xl, borderRadius: radii.full },
});
