/** Keeps timers and the sensor running in the background. Both methods are idempotent. */
export interface ForegroundService {
  readonly isRunning: boolean;
  /** Call only while the app is in the foreground. */
  start(): Promise<void>;
  stop(): Promise<void>;
}
