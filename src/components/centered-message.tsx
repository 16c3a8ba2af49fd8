import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Text } from './text';

interface CenteredMessageProps {
  graphic: ReactNode;
  title: string;
  message?: string;
  /** Rendered below the message. */
  children?: ReactNode;
}

/** A graphic, a heading and an explanation, centered in the available space. */
export function CenteredMessage({
  graphic,
  title,
  message,
  children,
}: CenteredMessageProps): ReactElement {
  return (
    <View style={styles.container}>
      {graphic}
      <Text role="heading" variant="subtitle" align="center" style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text color="secondary" align="center" style={styles.text}>
          {message}
        </Text>
      ) : null}
      {children}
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
  text: { maxWidth: 290 },
});
