export interface LocalePreferences {
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}

export interface Locale {
  getPreferences(): LocalePreferences;
}
