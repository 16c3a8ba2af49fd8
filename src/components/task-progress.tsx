import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Numeral } from './numeral';
import { ProgressBar } from './progress-bar';
import { Text } from './text';

interface TaskProgressProps {
  /** The accessible name of the progress bar. */
  label: string;
  /** From 0 to 1. */
  progress: number;
  message: string;
}

export function TaskProgress({ label, progress, message }: TaskProgressProps): ReactElement {
  return (
    <View style={styles.container}>
      <Numeral isTabular aria-hidden text={`${Math.round(progress * 100)}%`} size={72} />
      <ProgressBar label={label} progress={progress} />
      <Text color="secondary">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
});
