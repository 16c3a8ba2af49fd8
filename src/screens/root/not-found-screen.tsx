import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

/** Replaces the router's own screen for an unknown link. */
export function NotFoundScreen(): ReactElement {
  return <Redirect href="/" />;
}
