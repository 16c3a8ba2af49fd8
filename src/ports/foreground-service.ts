/** Keeps the process and the sensor running while the screen is locked. Both are idempotent. */
export interface ForegroundService {
  /** Call only while the app is in the foreground. */
  start(): Promise<void>;
  stop(): Promise<void>;
}
