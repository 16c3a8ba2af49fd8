export interface BatteryStatus {
  /** From 0 to 1, or null when the phone does not report it. */
  level: number | null;
  isCharging: boolean;
}

export interface Battery {
  getStatus(): Promise<BatteryStatus>;
}
