import type { ReactElement } from 'react';

import { EmptyState } from './empty-state';
import { useAnnouncement } from './use-announcement';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => unknown;
}

export function ErrorState({
  title = "Couldn't load this",
  message = 'Your data is still on this phone.',
  onRetry,
}: ErrorStateProps): ReactElement {
  useAnnouncement(title);
  return (
    <EmptyState title={title} message={message} action={{ label: 'Try again', onPress: onRetry }} />
  );
}
