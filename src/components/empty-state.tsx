import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Button } from './button';
import { SunriseIllustration } from './sunrise-illustration';
import { Text } from './text';

interface EmptyStateProps {
  title: string;
  message?: string;
  action?: { label: string; onPress: () => unknown };
}

export function EmptyState({ title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <SunriseIllustration />
      <Text role="heading" variant="subtitle" align="center" style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text color="secondary" align="center" style={styles.text}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingBottom: spacing.xxl,
  },
  text: { maxWidth: 280 },
  action: { minWidth: 190, marginTop: spacing.md },
});
