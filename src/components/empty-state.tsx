import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Button } from './button';
import { CenteredMessage } from './centered-message';
import { SunriseIllustration } from './sunrise-illustration';

interface EmptyStateProps {
  title: string;
  message?: string;
  action?: { label: string; onPress: () => unknown };
}

export function EmptyState({ title, message, action }: EmptyStateProps): ReactElement {
  return (
    <CenteredMessage graphic={<SunriseIllustration />} title={title} message={message}>
      {action && <Button {...action} style={styles.action} />}
    </CenteredMessage>
  );
}

const styles = StyleSheet.create({
  action: { minWidth: 190, marginTop: spacing.md },
});
