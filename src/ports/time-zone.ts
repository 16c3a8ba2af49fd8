/** Hermes caches the time zone, so `Date` follows a change only in a new JavaScript runtime. */
export interface TimeZone {
  /** Whether the phone's zone differs from the one that `Date` uses. */
  isStale(): boolean;
  /** Replaces the JavaScript runtime, as a relaunch would. Call only in the foreground. */
  reloadApp(): Promise<void>;
}
