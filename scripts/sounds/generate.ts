import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { WaveFile } from 'wavefile';

import { getSoundFileName } from '../../src/adapters/sound-files';
import { SOUND_IDS } from '../../src/domain/alarms/sounds';
import { SCORES } from './scores';
import { applyFadeIn, SAMPLE_RATE_HZ, synthesizeLoop } from './synthesize';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/sounds');
const MAX_INT16 = 32_767;

function writeWaveFile(fileName: string, samples: Float64Array): void {
  const pcmSamples = Int16Array.from(samples, (sample) => Math.round(sample * MAX_INT16));
  const waveFile = new WaveFile();
  waveFile.fromScratch(1, SAMPLE_RATE_HZ, '16', pcmSamples);
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), waveFile.toBuffer());
}

for (const soundId of SOUND_IDS) {
  const loop = synthesizeLoop(SCORES[soundId]);
  writeWaveFile(getSoundFileName(soundId, 'full'), loop);
  writeWaveFile(getSoundFileName(soundId, 'fadeIn'), applyFadeIn(loop));
}
