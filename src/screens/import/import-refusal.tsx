import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { useAnnouncement } from '../../components/use-announcement';
import { getTint, radii, spacing } from '../../theme';

const TITLE = 'Couldn’t import this file';

export function ImportRefusal({ message }: { message: string }): ReactElement {
  useAnnouncement(`${TITLE}. ${message}`);
  return (
    <View style={styles.container}>
      <View style={styles.badge}>
        <Icon name="circle-alert" size={32} color="negative" />
      </View>
      <Text role="heading" variant="subtitle" align="center">
        {TITLE}
      </Text>
      <Text color="secondary" align="center">
        {message}
      </Text>
      <Text variant="secondary" color="tertiary" align="center">
        Nothing on this phone was changed.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  badge: { padding: spacing.xl, borderRadius: radii.full, backgroundColor: getTint('negative') },
});
