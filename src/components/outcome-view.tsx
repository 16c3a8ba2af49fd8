import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Accent, getTint, radii, spacing } from '../theme';
import { CenteredMessage } from './centered-message';
import { Icon, type IconName } from './icon';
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
  const badge = (
    <View style={[styles.badge, { backgroundColor: getTint(color) }]}>
      <Icon name={icon} size={34} color={color} />
    </View>
  );
  return <CenteredMessage graphic={badge} title={title} message={message} />;
}

const styles = StyleSheet.create({
  badge: { padding: spacing.xl, borderRadius: radii.full },
});
