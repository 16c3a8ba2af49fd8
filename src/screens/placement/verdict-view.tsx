import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { useAnnouncement } from '../../components/use-announcement';
import { getTint, radii, spacing } from '../../theme';
import type { Verdict } from './describe-result';

export function VerdictView({ icon, color, title, message }: Verdict): ReactElement {
  useAnnouncement(title);
  return (
    <View style={styles.verdict}>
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
  verdict: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  message: { maxWidth: 320 },
  badge: { padding: spacing.xl, borderRadius: radii.full },
});
