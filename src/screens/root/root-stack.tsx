import { router, Stack, usePathname } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { DoubleTapGuard } from '../../components/double-tap-guard';
import { useRuntimeState } from '../../hooks/use-runtime-state';
import { useServices } from '../../hooks/use-services';
import { MOTION_MS } from '../../theme';

const LOCKED_SCREEN_OPTIONS = {
  gestureEnabled: false,
  animation: 'fade',
  animationDuration: MOTION_MS,
} as const;

/**
 * Navigation follows the runtime's state. A guard removes its route when its condition ends, and
 * an empty stack falls back to the first permitted route. A session therefore replaces the tabs,
 * which do no work overnight, while a ringing alarm covers the open screen and leaves it intact.
 */
export function RootStack(): ReactElement {
  const hasSession = useRuntimeState((state) => state.session !== null);
  const isRinging = useRuntimeState((state) => state.ring !== null);
  useRequiredRoute(isRinging ? '/ringing' : hasSession ? '/session' : null);
  useRatingOffer(!isRinging && !hasSession);

  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={!hasSession}>
          <Stack.Screen name="(tabs)" options={LOCKED_SCREEN_OPTIONS} />
        </Stack.Protected>
        <Stack.Protected guard={hasSession}>
          <Stack.Screen name="session" options={LOCKED_SCREEN_OPTIONS} />
        </Stack.Protected>
        <Stack.Protected guard={isRinging}>
          <Stack.Screen name="ringing" options={LOCKED_SCREEN_OPTIONS} dangerouslySingular />
        </Stack.Protected>
      </Stack>
      {/* Mounts when a ring ends, as Stop lies where the next screen has Save or Start. */}
      {!isRinging && <DoubleTapGuard />}
    </>
  );
}

/** Returns to `requiredPath` whenever a link or a late navigation call leaves it. */
function useRequiredRoute(requiredPath: '/ringing' | '/session' | null): void {
  const pathname = usePathname();
  useEffect(() => {
    if (requiredPath === null || requiredPath === pathname) return;
    if (requiredPath === '/ringing') router.navigate(requiredPath);
    else router.dismissTo(requiredPath);
  }, [pathname, requiredPath]);
}

/** Opens Rate Session once for a session that has ended. */
function useRatingOffer(isEnabled: boolean): void {
  const { session } = useServices();
  const unratedSessionId = useRuntimeState((state) => state.unratedSessionId);
  useEffect(() => {
    if (!isEnabled || unratedSessionId === null) return;
    router.navigate(`/rate/${unratedSessionId}`);
    void session.acknowledgeRatingOffer();
  }, [isEnabled, session, unratedSessionId]);
}
