import type { Instrument, Score } from './scores';

/** Keeps eight files of almost 30 s within 8 MB as 16-bit mono PCM, which both platforms play. */
export const SAMPLE_RATE_HZ = 16_000;

const PHRASE_SEC = 7.2;
/** Four phrases last 28.8 s. iOS replaces a notification sound of 30 s or more with its default. */
const PHRASE_COUNT = 4;

const MAX_OVERTONE_HZ = 0.45 * SAMPLE_RATE_HZ;
const NOTE_NAMES = ['C', 'C#', 'D', 'D#', 'E', 'F', 'F#', 'G', 'G#', 'A', 'A#', 'B'];

const PEAK_AMPLITUDE = 0.94;
/** The gain into the limiter, which raises the average level at the same peak. */
const LIMITER_GAIN = 2;
const LIMITER_ATTACK_SEC = 0.04;
const LIMITER_RELEASE_SEC = 0.15;
const LIMITER_SMOOTHING_SEC = 0.003;

const END_FADE_SEC = 0.25;
const FADE_IN_RANGE_DB = 30;

/** The full-volume file. It starts and ends at zero, so that it loops without a click. */
export function synthesizeLoop({ instrument, steps }: Score): Float64Array {
  const samples = new Float64Array(Math.round(PHRASE_COUNT * PHRASE_SEC * SAMPLE_RATE_HZ));
  const allSteps = `${steps} `.repeat(PHRASE_COUNT).trim().split(/\s+/);
  for (const [stepIndex, step] of allSteps.entries()) {
    if (step === '.') continue;
    const startIndex = Math.round((stepIndex / allSteps.length) * samples.length);
    for (const noteName of step.split('+')) {
      addNote(samples.subarray(startIndex), instrument, getFrequencyHz(noteName));
    }
  }
  return limitPeaks(samples).map(
    (sample, index) =>
      sample * easeGain(convertToSeconds(samples.length - 1 - index) / END_FADE_SEC),
  );
}

/** Raises `loop` to full volume at a constant rate in decibels, which is heard as even. */
export function applyFadeIn(loop: Float64Array): Float64Array {
  return loop.map((sample, index) => {
    const gainDb = FADE_IN_RANGE_DB * (index / loop.length - 1);
    return sample * 10 ** (gainDb / 20);
  });
}

function getFrequencyHz(noteName: string): number {
  const octave = Number(noteName.slice(-1));
  const semitonesAboveA4 = 12 * (octave - 4) + NOTE_NAMES.indexOf(noteName.slice(0, -1)) - 9;
  return 440 * 2 ** (semitonesAboveA4 / 12);
}

/** Mixes one note into the start of `samples`. */
function addNote(samples: Float64Array, instrument: Instrument, frequencyHz: number): void {
  const { attackSec, durationSec } = instrument;
  const overtones = instrument.overtones.filter(
    ({ ratio }) => ratio * frequencyHz < MAX_OVERTONE_HZ,
  );
  samples.subarray(0, durationSec * SAMPLE_RATE_HZ).forEach((sample, index) => {
    const timeSec = convertToSeconds(index);
    const envelope = easeGain(timeSec / attackSec) * easeGain(3 * (1 - timeSec / durationSec));
    let noteSample = 0;
    for (const { ratio, amplitude, decaySec } of overtones) {
      const phase = 2 * Math.PI * ratio * frequencyHz * timeSec;
      noteSample += amplitude * Math.exp(-timeSec / decaySec) * Math.sin(phase);
    }
    samples[index] = sample + envelope * noteSample;
  });
}

/** A look-ahead limiter: the gain falls before each peak and recovers after it, never clipping. */
function limitPeaks(samples: Float64Array): Float64Array {
  const threshold = getPeak(samples) / LIMITER_GAIN;
  const levels = samples.map((sample) => Math.max(Math.abs(sample), threshold));
  holdPeaks(levels, LIMITER_RELEASE_SEC);
  holdPeaks(levels.reverse(), LIMITER_ATTACK_SEC);
  // A corner in the gain curve would be heard as crackle. Two passes cancel the filter's delay.
  smoothLevels(levels);
  smoothLevels(levels.reverse());
  const limitedSamples = levels.map((level, index) => (samples[index] ?? 0) / level);
  const outputGain = PEAK_AMPLITUDE / getPeak(limitedSamples);
  return limitedSamples.map((sample) => sample * outputGain);
}

/** Extends each peak of `levels` forward, in place, with an exponential decay. */
function holdPeaks(levels: Float64Array, decaySec: number): void {
  const decayPerSample = Math.exp(-1 / (decaySec * SAMPLE_RATE_HZ));
  let heldLevel = 0;
  levels.forEach((level, index) => {
    heldLevel = Math.max(level, heldLevel * decayPerSample);
    levels[index] = heldLevel;
  });
}

/** Applies a one-pole low-pass filter in place. */
function smoothLevels(levels: Float64Array): void {
  let smoothedLevel = levels[0] ?? 0;
  levels.forEach((level, index) => {
    smoothedLevel += (level - smoothedLevel) / (LIMITER_SMOOTHING_SEC * SAMPLE_RATE_HZ);
    levels[index] = smoothedLevel;
  });
}

function getPeak(samples: Float64Array): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

/** A half cosine from 0 at `progress` 0 to 1 at `progress` 1 and beyond. */
function easeGain(progress: number): number {
  return (1 - Math.cos(Math.PI * Math.min(progress, 1))) / 2;
}

function convertToSeconds(sampleCount: number): number {
  return sampleCount / SAMPLE_RATE_HZ;
}
