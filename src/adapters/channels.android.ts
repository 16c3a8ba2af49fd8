import {
  AndroidAudioContentType,
  AndroidAudioUsage,
  AndroidImportance,
  AndroidNotificationVisibility,
  getNotificationChannelsAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';

import type { NotificationTone } from '../domain/alarms/alarm-notification';
import { SOUND_NAMES, type SoundId } from '../domain/alarms/sounds';
import { getSoundFileName } from './sound-files';
import { VIBRATION_PATTERN_MS } from './vibration-pattern';

/**
 * Android fixes a channel's sound, audio attributes and vibration when it is created. Increment the
 * version to change them, or to rename a sound file.
 */
const CHANNEL_VERSION = 1;
const CHANNEL_ID_PREFIX = 'alarm.';

interface Channel {
  key: string;
  name: string;
  sound: string | null;
}

function describeChannel(soundId: SoundId, tone: NotificationTone): Channel {
  if (tone === 'vibration') return { key: tone, name: 'Alarm: vibration only', sound: null };
  return {
    key: `${soundId}.${tone}`,
    name: `Alarm: ${SOUND_NAMES[soundId]}${tone === 'fadeIn' ? ', fading in' : ''}`,
    sound: getSoundFileName(soundId, tone),
  };
}

/**
 * Creates the channel unless it exists, and resolves to its id. notify-kit cannot do this: its
 * channels always use the notification stream, which silent mode mutes.
 */
export async function createAlarmChannel(
  soundId: SoundId,
  tone: NotificationTone,
): Promise<string> {
  const { key, name, sound } = describeChannel(soundId, tone);
  const channelId = `${CHANNEL_ID_PREFIX}v${CHANNEL_VERSION}.${key}`;
  await setNotificationChannelAsync(channelId, {
    name,
    sound,
    importance: AndroidImportance.HIGH,
    audioAttributes: {
      usage: AndroidAudioUsage.ALARM,
      contentType: AndroidAudioContentType.SONIFICATION,
    },
    enableVibrate: true,
    vibrationPattern: VIBRATION_PATTERN_MS,
    lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
    showBadge: false,
  });
  return channelId;
}

export function isAlarmChannel(channelId: string | undefined): boolean {
  return channelId?.startsWith(CHANNEL_ID_PREFIX) ?? false;
}

/** The id of an alarm channel that the user has turned off or set to Silent, if there is one. */
export async function findMutedChannelId(): Promise<string | undefined> {
  const channels = await getNotificationChannelsAsync();
  return channels.find(
    ({ id, importance }) => isAlarmChannel(id) && importance < AndroidImportance.DEFAULT,
  )?.id;
}
