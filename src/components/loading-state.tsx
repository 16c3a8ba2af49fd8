import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme';

export function LoadingState(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.container}>
      <ActivityIndicator aria-hidden color={colors.tertiary} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: spacing.xxl },
});
