/** Positions on a circle are in turns: 0 at the top, increasing clockwise, 1 for a full circle. */
export interface CircleGeometry {
  /** Both coordinates of the center. */
  center: number;
  radius: number;
}

export interface Point {
  x: number;
  y: number;
}

/** An SVG arc whose ends coincide draws nothing. */
const MAX_SWEEP_TURNS = 0.9999;

export function getPointAt({ center, radius }: CircleGeometry, turns: number): Point {
  const angle = turns * 2 * Math.PI;
  return { x: center + radius * Math.sin(angle), y: center - radius * Math.cos(angle) };
}

/** The direction of `point` from the center, from 0 up to 1. */
export function getTurnsAt({ center }: CircleGeometry, { x, y }: Point): number {
  return (Math.atan2(x - center, center - y) / (2 * Math.PI) + 1) % 1;
}

/** The SVG path of a clockwise arc. */
export function getArcPath(circle: CircleGeometry, startTurns: number, sweepTurns: number): string {
  const start = getPointAt(circle, startTurns);
  const end = getPointAt(circle, startTurns + Math.min(sweepTurns, MAX_SWEEP_TURNS));
  const largeArcFlag = sweepTurns > 0.5 ? 1 : 0;
  return `M${start.x} ${start.y}A${circle.radius} ${circle.radius} 0 ${largeArcFlag} 1 ${end.x} ${end.y}`;
}

/** A circle divided into `segmentCount` equal arcs, with `gapTurns` between them. */
interface SegmentedCircle extends CircleGeometry {
  segmentCount: number;
  gapTurns: number;
}

/** The first `fraction` of segment `index`. */
export function getSegmentPath(circle: SegmentedCircle, index: number, fraction = 1): string {
  const { segmentCount, gapTurns } = circle;
  const segmentTurns = 1 / segmentCount;
  return getArcPath(
    circle,
    index * segmentTurns + gapTurns / 2,
    (segmentTurns - gapTurns) * fraction,
  );
}
