import { colors, illustrationColors } from '../../src/theme/colors';

// The mark is a sun that rises behind a hill, inside a countdown ring. The ring is dotted while the
// user settles and solid from sleep onset. Coordinates are relative to the ring's center.

const RING_RADIUS = 100;
const ONSET_DEGREES = 0;
const SETTLING_DOT_DEGREES = [-75, -56.25, -37.5, -18.75];
const ALARM_DEGREES = 258;

const SUN = '<circle cy="14" r="54" />';
const HORIZON = 'M-100 24 C-70 12 -40 14 -10 25 S50 36 100 16';

/** `degrees` runs clockwise from the top. */
function getRingPoint(degrees: number): { x: number; y: number } {
  const radians = (degrees * Math.PI) / 180;
  return { x: RING_RADIUS * Math.sin(radians), y: -RING_RADIUS * Math.cos(radians) };
}

function drawDot(degrees: number, radius: number): string {
  const { x, y } = getRingPoint(degrees);
  return `<circle cx="${x}" cy="${y}" r="${radius}" />`;
}

function drawRing(color: string, strokeWidth: number): string {
  const start = getRingPoint(ONSET_DEGREES);
  const end = getRingPoint(ALARM_DEGREES);
  const settlingDots = SETTLING_DOT_DEGREES.map((degrees, index) =>
    drawDot(degrees, strokeWidth * (0.28 + 0.06 * index)),
  );
  return `
    <path d="M${start.x} ${start.y} A${RING_RADIUS} ${RING_RADIUS} 0 1 1 ${end.x} ${end.y}"
      fill="none" stroke="${color}" stroke-width="${strokeWidth}" stroke-linecap="round" />
    <g fill="${color}">${settlingDots.join('')}${drawDot(ALARM_DEGREES, strokeWidth)}</g>`;
}

function drawSun(fill: string): string {
  return `
    <clipPath id="sky"><path d="${HORIZON} V-100 H-100 Z" /></clipPath>
    <g clip-path="url(#sky)" fill="${fill}">${SUN}</g>`;
}

export const COLOR_MARK = `
  <radialGradient id="glow" gradientUnits="userSpaceOnUse" cx="0" cy="10" r="110">
    <stop offset="0.3" stop-color="${illustrationColors.glowCenter}" />
    <stop offset="0.72" stop-color="${illustrationColors.glowMiddle}" />
    <stop offset="1" stop-color="${illustrationColors.hill}" />
  </radialGradient>
  <linearGradient id="sun" x2="0" y2="0.6">
    <stop stop-color="${illustrationColors.sunTop}" />
    <stop offset="1" stop-color="${illustrationColors.sunBottom}" />
  </linearGradient>
  <clipPath id="dial"><circle r="82" /></clipPath>
  <g clip-path="url(#dial)">
    <circle r="${RING_RADIUS}" fill="url(#glow)" />
    ${drawSun('url(#sun)')}
    <path d="${HORIZON} V100 H-100 Z" fill="${illustrationColors.hill}" />
  </g>
  ${drawRing(colors.nap, 11)}`;

/** Android uses only the alpha channel. The ring is heavier, to stay legible at 24 dp. */
export const MONOCHROME_MARK = `${drawSun('white')}${drawRing('white', 17)}`;

/** A square image in which the ring's diameter is `ringScale` times the side. */
export function drawImage(mark: string, ringScale: number): string {
  const halfSide = RING_RADIUS / ringScale;
  const viewBox = [-halfSide, -halfSide, 2 * halfSide, 2 * halfSide].join(' ');
  return `<svg viewBox="${viewBox}" style="display: block">${mark}</svg>`;
}
