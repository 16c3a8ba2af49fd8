import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle } from '../ports/app-lifecycle';

/** iOS is `inactive` under Control Center or a system dialog, while the app keeps running. */
function isForegroundState(state: AppStateStatus): boolean {
  return state === 'active' || state === 'inactive';
}

export const appLifecycle: AppLifecycle = {
  isInForeground: () => isForegroundState(AppState.currentState),
  subscribe(listener) {
    let wasInForeground = isForegroundState(AppState.currentState);
    const subscription = AppState.addEventListener('change', (state) => {
      const isInForeground = isForegroundState(state);
      if (isInForeground === wasInForeground) return;
      wasInForeground = isInForeground;
      listener(isInForeground);
    });
    return () => subscription.remove();
  },
};
