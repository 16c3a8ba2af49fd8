export const SOUND_IDS = ['sunrise', 'chimes', 'marimba', 'beacon'] as const;
export type SoundId = (typeof SOUND_IDS)[number];

export const SOUND_NAMES: Record<SoundId, string> = {
  sunrise: 'Sunrise',
  chimes: 'Chimes',
  marimba: 'Marimba',
  beacon: 'Beacon',
};

/** The only ramp length, because a notification's ramp is a prerecorded fade-in file. */
export const RAMP_SEC = 30;
