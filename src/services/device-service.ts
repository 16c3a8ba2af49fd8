import type { Adapters } from '../ports/adapters';
import type { DisplayMode } from '../ports/display';
import type { Runtime } from './runtime/runtime';

/** Owns the display and the foreground service, and keeps both in step with the runtime's state. */
export interface DeviceService {
  /** Prevents automatic locking until the returned function is called. */
  keepScreenAwake(): () => void;
}

interface Dependencies extends Pick<Adapters, 'display' | 'foregroundService' | 'lifecycle'> {
  runtime: Runtime;
}

export function createDeviceService({
  display,
  foregroundService,
  lifecycle,
  runtime,
}: Dependencies): DeviceService {
  let isScreenKeptAwake = false;
  /** Null when unknown: before the first call and after a failure, which the next update retries. */
  let appliedMode: DisplayMode | null = null;

  function getDisplayMode(): DisplayMode {
    const { ring, session } = runtime.getState();
    if (!lifecycle.isInForeground()) return 'normal';
    if (ring || isScreenKeptAwake) return 'awake';
    return session ? 'dimmed' : 'normal';
  }

  function updateDisplay(): void {
    const mode = getDisplayMode();
    if (mode === appliedMode) return;
    appliedMode = mode;
    display.setMode(mode).catch(() => (appliedMode = null));
  }

  async function updateForegroundService(): Promise<void> {
    const isNeeded = runtime.getState().session?.source === 'sensor';
    if (isNeeded === foregroundService.isRunning) return;
    if (!isNeeded) await foregroundService.stop();
    else if (lifecycle.isInForeground()) await foregroundService.start();
  }

  function setScreenKeptAwake(isKeptAwake: boolean): void {
    isScreenKeptAwake = isKeptAwake;
    updateDisplay();
  }

  runtime.stateActor.subscribe(() => {
    updateDisplay();
    // The next update retries a refused start. Until then, the fallback alarm covers the session.
    updateForegroundService().catch(() => {});
  });

  return {
    keepScreenAwake() {
      setScreenKeptAwake(true);
      return () => setScreenKeptAwake(false);
    },
  };
}
