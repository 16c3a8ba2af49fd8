import type { Adapters } from '../ports/adapters';
import type { DisplayMode } from '../ports/display';
import type { Runtime } from './runtime/runtime';
import type { RuntimeState } from './runtime/runtime-state';
import { createTaskQueue } from './task-queue';

/** Keeps the display and the foreground service in step with the runtime's state. */
export function syncDevice(
  {
    display,
    foregroundService,
    lifecycle,
  }: Pick<Adapters, 'display' | 'foregroundService' | 'lifecycle'>,
  runtime: Runtime,
): void {
  const setDisplayMode = createSetter((mode: DisplayMode) => display.setMode(mode));
  const setServiceRunning = createSetter((isRunning: boolean) =>
    isRunning ? foregroundService.start() : foregroundService.stop(),
  );

  runtime.stateActor.subscribe(({ context: state }) => {
    const isInForeground = lifecycle.isInForeground();
    setDisplayMode(isInForeground ? getDisplayMode(state) : 'normal');
    const needsService = state.session?.source === 'sensor';
    if (isInForeground || !needsService) setServiceRunning(needsService);
  });
}

function getDisplayMode({ ring, session }: RuntimeState): DisplayMode {
  if (ring) return 'awake';
  return session ? 'dimmed' : 'normal';
}

/** Applies each new value in order. After a failure, the next call applies its value again. */
function createSetter<Value>(apply: (value: Value) => Promise<void>): (value: Value) => void {
  const enqueue = createTaskQueue();
  let lastValue: Value | undefined;
  return (value) => {
    if (value === lastValue) return;
    lastValue = value;
    enqueue(() => apply(value)).catch(() => (lastValue = undefined));
  };
}
