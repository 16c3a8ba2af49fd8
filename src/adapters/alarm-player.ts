import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';

import type { SoundId } from '../domain/alarms/sounds';
import type { AlarmPlayer } from '../ports/alarm-player';
import { VIBRATION_PATTERN_MS } from './vibration-pattern';

const SOUND_ASSETS: Record<SoundId, number> = {
  sunrise: require('../../assets/sounds/sunrise.wav'),
  chimes: require('../../assets/sounds/chimes.wav'),
  marimba: require('../../assets/sounds/marimba.wav'),
  beacon: require('../../assets/sounds/beacon.wav'),
};

export function createAlarmPlayer(): AlarmPlayer {
  let playback: { soundId: SoundId; audioPlayer: AudioPlayer } | null = null;
  let isVibrating = false;

  function stopSound(): void {
    playback?.audioPlayer.pause();
    playback?.audioPlayer.remove();
    playback?.audioPlayer.release();
    playback = null;
  }

  return {
    async playSound(soundId, volume) {
      if (playback?.soundId !== soundId) {
        stopSound();
        playback = { soundId, audioPlayer: createAudioPlayer(SOUND_ASSETS[soundId]) };
        playback.audioPlayer.loop = true;
      }
      const { audioPlayer } = playback;
      audioPlayer.volume = volume;
      if (audioPlayer.playing) return;
      // On iOS `playsInSilentMode` defaults to false, although the type's comment says true.
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
      // `stopSound` may have released the player during the await.
      if (playback?.audioPlayer === audioPlayer) audioPlayer.play();
    },
    stopSound,
    startVibration() {
      if (isVibrating) return;
      isVibrating = true;
      Vibration.vibrate(VIBRATION_PATTERN_MS, true);
    },
    stopVibration() {
      if (!isVibrating) return;
      isVibrating = false;
      Vibration.cancel();
    },
  };
}
