import { randomLcg, randomNormal } from 'd3-random';

export interface SampleRandom {
  /** Uniform in [0, 1). */
  drawFraction(): number;
  drawBoolean(probability: number): boolean;
  /** Normal, clamped to two standard deviations from `mean`. */
  drawNormal(mean: number, standardDeviation: number): number;
  drawItem<Item>(items: readonly Item[]): Item;
}

export function createSampleRandom(seed: number): SampleRandom {
  const drawFraction = randomLcg(seed);
  const drawStandardNormal = randomNormal.source(drawFraction)();
  return {
    drawFraction,
    drawBoolean: (probability) => drawFraction() < probability,
    drawNormal: (mean, standardDeviation) =>
      mean + standardDeviation * Math.max(-2, Math.min(2, drawStandardNormal())),
    drawItem: (items) => items[Math.floor(drawFraction() * items.length)]!,
  };
}
