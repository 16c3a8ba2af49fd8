import type { SoundId } from '../../src/domain/alarms/sounds';

interface Overtone {
  /** A multiple of the note's frequency. */
  ratio: number;
  amplitude: number;
  /** The time constant of the exponential decay. */
  decaySec: number;
}

export interface Instrument {
  attackSec: number;
  /** A note fades to silence over the last third of this duration. */
  durationSec: number;
  overtones: Overtone[];
}

export interface Score {
  instrument: Instrument;
  /**
   * Equal steps that fill one phrase, separated by spaces. A step is a note name, several names
   * joined by `+`, or `.` for a rest. Notes lie above 500 Hz, where a phone speaker is efficient.
   */
  steps: string;
}

const ELECTRIC_PIANO: Instrument = {
  attackSec: 0.025,
  durationSec: 1.8,
  overtones: [
    { ratio: 1, amplitude: 1, decaySec: 0.8 },
    { ratio: 2, amplitude: 0.45, decaySec: 0.55 },
    { ratio: 3, amplitude: 0.2, decaySec: 0.3 },
    { ratio: 4, amplitude: 0.06, decaySec: 0.2 },
  ],
};

/** The inharmonic modes of a free metal bar. The detuned fundamental produces slow beating. */
const METAL_BAR: Instrument = {
  attackSec: 0.004,
  durationSec: 2.4,
  overtones: [
    { ratio: 1, amplitude: 1, decaySec: 0.8 },
    { ratio: 1.003, amplitude: 0.25, decaySec: 0.9 },
    { ratio: 2.76, amplitude: 0.3, decaySec: 0.25 },
    { ratio: 5.4, amplitude: 0.1, decaySec: 0.08 },
  ],
};

const WOODEN_BAR: Instrument = {
  attackSec: 0.003,
  durationSec: 0.8,
  overtones: [
    { ratio: 1, amplitude: 1, decaySec: 0.22 },
    { ratio: 4, amplitude: 0.35, decaySec: 0.05 },
    { ratio: 9.2, amplitude: 0.08, decaySec: 0.015 },
  ],
};

/** The first odd harmonics of a square wave. */
const SOFT_SQUARE: Instrument = {
  attackSec: 0.012,
  durationSec: 0.2,
  overtones: [
    { ratio: 1, amplitude: 1, decaySec: 1 },
    { ratio: 3, amplitude: 0.28, decaySec: 0.4 },
    { ratio: 5, amplitude: 0.08, decaySec: 0.2 },
  ],
};

export const SCORES: Record<SoundId, Score> = {
  // Rising arpeggios over C major, F major and G major.
  sunrise: {
    instrument: ELECTRIC_PIANO,
    steps: `C5 G5 C6 D6 E6+G5 . D6 .
            F5 A5 C6 E6 F6+A5 . E6 .
            D5 G5 B5 D6 G6+B5 . . .`,
  },
  // Falling figures in D major pentatonic.
  chimes: {
    instrument: METAL_BAR,
    steps: `A6 . F#6 . D6 . . E6 . B6 . A6 . . . .
            D7 . B6 . F#6 . . A6 . E6 . D6 . . . .`,
  },
  // A syncopated tune in F major.
  marimba: {
    instrument: WOODEN_BAR,
    steps: `F5+C6 . A5 C6 . F6 . C6 D6 . C6 A5
            D5+A5 . F5 A5 . D6 . A5 C6 . A5 F5
            D5+A#5 . F5 A#5 . D6 . F6 E6 . D6 C6
            C5+G5 . E5 G5 . C6 . E6 F6+A5 . . .`,
  },
  // Insistent groups of pulses, for heavy sleepers.
  beacon: {
    instrument: SOFT_SQUARE,
    steps: `B5 B5 B5 E6 . . . . B5 B5 B5 E6 . . . .
            B5 E6 B5 G#6 . . . . B5 E6 G#6 B6 . . . .`,
  },
};
