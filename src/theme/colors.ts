export const colors = {
  background: '#000000',
  surface: '#111115',
  raised: '#2A2A33',
  divider: '#1E1E25',
  outline: '#34343E',
  scrim: '#000000B8',

  primary: '#F4F2EE',
  secondary: '#A3A3B0',
  tertiary: '#85858F',
  onAccent: '#000000',

  nap: '#FFB86B',
  night: '#9DA8FF',
  positive: '#6FDDB1',
  negative: '#FF8A80',

  // Active Session: dim, with no blue.
  sessionPrimary: '#B98347',
  sessionSecondary: '#8F7A63',
  sessionTrack: '#221A10',
  sessionOutline: '#3D2F1E',
} as const;

export type ColorName = keyof typeof colors;

/** The colors that mark a selection or a primary action. */
export type Accent = Extract<ColorName, 'nap' | 'night'>;

/** Gradient stops and fills of the drawn illustrations. */
export const illustrationColors = {
  sunTop: '#FFD29B',
  sunBottom: '#FFA361',
  glowCenter: '#A9642F',
  glowMiddle: '#4A1F12',
  hill: '#140B07',
  dusk: '#5F5FD9',
  dawn: '#BCC4FF',
} as const;

/** Returns the color `name` at `opacity` (0 to 1), as `#RRGGBBAA`. */
export function getTint(name: Exclude<ColorName, 'scrim'>, opacity = 0.12): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return colors[name] + alpha.padStart(2, '0');
}
