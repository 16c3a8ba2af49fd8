import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';

import { createAlarmPlayer } from './alarm-player';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => ({
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  })),
  setAudioModeAsync: jest.fn(),
}));
jest.mock('../../assets/sounds/chimes.wav', () => 'chimes.wav');

let player;

function listAudioPlayers() {
  return createAudioPlayer.mock.results.map(({ value }) => value);
}

beforeEach(() => {
  jest.clearAllMocks();
  player = createAlarmPlayer();
});

test('playSound loops the sound file at the given volume', async () => {
  await player.playSound('chimes', 0.25);

  const [audioPlayer] = listAudioPlayers();
  expect(createAudioPlayer).toHaveBeenCalledWith('chimes.wav');
  expect(audioPlayer).toMatchObject({ loop: true, volume: 0.25 });
  expect(audioPlayer.play).toHaveBeenCalledTimes(1);
});

test('playSound passes the silent switch and interrupts other audio', async () => {
  await player.playSound('chimes', 1);

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
});

test('a repeated call only sets the volume of a player that is playing', async () => {
  await player.playSound('chimes', 0.25);
  listAudioPlayers()[0].playing = true;

  await player.playSound('chimes', 1);

  expect(listAudioPlayers()).toMatchObject([{ volume: 1 }]);
  expect(listAudioPlayers()[0].play).toHaveBeenCalledTimes(1);
});

test('a repeated call resumes an interrupted player', async () => {
  await player.playSound('chimes', 1);
  listAudioPlayers()[0].playing = false;

  await player.playSound('chimes', 1);

  expect(listAudioPlayers()[0].play).toHaveBeenCalledTimes(2);
});

test('another sound releases the previous player', async () => {
  await player.playSound('chimes', 1);

  await player.playSound('beacon', 1);

  expect(listAudioPlayers()[0].release).toHaveBeenCalledTimes(1);
});

test('stopSound pauses and releases the player once', async () => {
  await player.playSound('chimes', 1);

  player.stopSound();
  player.stopSound();

  const [audioPlayer] = listAudioPlayers();
  expect(audioPlayer.pause).toHaveBeenCalledTimes(1);
  expect(audioPlayer.release).toHaveBeenCalledTimes(1);
});

test('a sound that is stopped while playSound is pending never plays', async () => {
  const pendingPlayback = player.playSound('chimes', 1);

  player.stopSound();
  await pendingPlayback;

  expect(listAudioPlayers()[0].play).not.toHaveBeenCalled();
});

test('startVibration starts one repeating pattern', () => {
  player.startVibration();
  player.startVibration();

  expect(Vibration.vibrate.mock.calls).toEqual([[[0, 700, 500, 700, 1100], true]]);
});

test('stopVibration cancels the vibration once', () => {
  player.startVibration();

  player.stopVibration();
  player.stopVibration();

  expect(Vibration.cancel).toHaveBeenCalledTimes(1);
});
