/**
 * `awake` prevents automatic locking, and `dimmed` also lowers the brightness. Leaving `dimmed`
 * restores the user's brightness, also when the process that dimmed it has crashed.
 */
export type DisplayMode = 'normal' | 'awake' | 'dimmed';

export interface Display {
  /** Concurrent calls are applied in order. */
  setMode(mode: DisplayMode): Promise<void>;
}
