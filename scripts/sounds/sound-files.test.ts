import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { WaveFile } from 'wavefile';

import { getSoundFileName } from '../../src/adapters/sound-files';
import { RAMP_SEC, SOUND_IDS } from '../../src/domain/alarms/sounds';

const SOUND_DIRECTORY = path.join(__dirname, '../../assets/sounds');

function readSound(soundId, tone) {
  const filePath = path.join(SOUND_DIRECTORY, getSoundFileName(soundId, tone));
  const waveFile = new WaveFile(readFileSync(filePath));
  const samples = waveFile.getSamples().map((sample) => sample / 32_768);
  return { format: waveFile.fmt, sampleRate: waveFile.fmt.sampleRate, samples };
}

function getRmsDbfs(samples) {
  return 10 * Math.log10(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);
}

function getPeak(samples) {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

/** A one-pole high-pass filter at 500 Hz, below which a phone speaker emits little. */
function applySpeakerResponse({ samples, sampleRate }) {
  const coefficient = 1 / (1 + (2 * Math.PI * 500) / sampleRate);
  let output = 0;
  return samples.map((sample, index) => {
    output = coefficient * (output + sample - (samples[index - 1] ?? 0));
    return output;
  });
}

test('the sound files total at most 8 MB', () => {
  const totalBytes = readdirSync(SOUND_DIRECTORY)
    .map((fileName) => statSync(path.join(SOUND_DIRECTORY, fileName)).size)
    .reduce((sum, sizeBytes) => sum + sizeBytes);

  expect(totalBytes).toBeLessThanOrEqual(8_000_000);
});

describe.each(SOUND_IDS)('%s', (soundId) => {
  const sounds = { full: readSound(soundId, 'full'), fadeIn: readSound(soundId, 'fadeIn') };
  const { samples: loop, sampleRate } = sounds.full;

  test.each(['full', 'fadeIn'])('the %s file is 16-bit mono PCM', (tone) => {
    expect(sounds[tone].format).toMatchObject({
      audioFormat: 1,
      numChannels: 1,
      bitsPerSample: 16,
    });
  });

  test.each(['full', 'fadeIn'])('the %s file lasts just under the 30 s ramp', (tone) => {
    const durationSec = sounds[tone].samples.length / sampleRate;

    expect(durationSec).toBeGreaterThan(RAMP_SEC - 2);
    expect(durationSec).toBeLessThan(RAMP_SEC);
  });

  test('the loop averages above -15 dBFS through a phone speaker', () => {
    expect(getRmsDbfs(applySpeakerResponse(sounds.full))).toBeGreaterThan(-15);
  });

  test('the loop does not clip', () => {
    expect(getPeak(loop)).toBeLessThan(0.95);
  });

  test('the loop is silent on both sides of the loop point', () => {
    const samplesAtLoopPoint = [...loop.subarray(-sampleRate / 1000), ...loop.subarray(0, 2)];

    expect(getPeak(samplesAtLoopPoint)).toBeLessThan(0.002);
  });

  test('the fade-in starts at least 25 dB below the loop', () => {
    const getStartDbfs = ({ samples }) => getRmsDbfs(samples.subarray(0, 2 * sampleRate));

    expect(getStartDbfs(sounds.full) - getStartDbfs(sounds.fadeIn)).toBeGreaterThan(25);
  });

  test('the fade-in ends within 2 dB of the loop', () => {
    const getEndDbfs = ({ samples }) => getRmsDbfs(samples.subarray(-2 * sampleRate));

    expect(getEndDbfs(sounds.full) - getEndDbfs(sounds.fadeIn)).toBeLessThan(2);
  });
});
