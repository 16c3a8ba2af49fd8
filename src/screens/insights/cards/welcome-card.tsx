import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Card } from '../../../components/card';
import { EmptyState } from '../../../components/empty-state';

export function WelcomeCard(): ReactElement {
  return (
    <Card>
      <EmptyState
        title="Learn how you sleep best"
        message="The cards below fill in as you track and rate naps and nights."
        action={{ label: 'Start a nap', onPress: () => router.navigate('/') }}
      />
    </Card>
  );
}
