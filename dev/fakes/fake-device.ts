import type { SoundId } from '../../src/domain/alarms/sounds';
import type { AlarmPlayer } from '../../src/ports/alarm-player';
import type { AppLifecycle } from '../../src/ports/app-lifecycle';
import type { Battery, BatteryStatus } from '../../src/ports/battery';
import type { Display, DisplayMode } from '../../src/ports/display';
import type { ForegroundService } from '../../src/ports/foreground-service';
import type { HapticFeedback, Haptics } from '../../src/ports/haptics';
import type { Locale, LocalePreferences } from '../../src/ports/locale';
import type { TextStore } from '../../src/ports/text-store';
import type { TimeZone } from '../../src/ports/time-zone';

/** The ports whose fakes only hold a value that a test sets or reads. */
export interface FakeDevice {
  battery: Battery & { status: BatteryStatus };
  display: Display & { mode: DisplayMode };
  foregroundService: ForegroundService & { isRunning: boolean };
  haptics: Haptics & { feedbacks: HapticFeedback[] };
  journal: TextStore & { text: string | null };
  lifecycle: AppLifecycle & {
    setInForeground(isInForeground: boolean): void;
    clearListeners(): void;
  };
  locale: Locale & { preferences: LocalePreferences };
  player: AlarmPlayer & {
    sound: { soundId: SoundId; volume: number } | null;
    isVibrating: boolean;
  };
  timeZone: TimeZone & { hasChanged: boolean; reloadCount: number };
}

export function createFakeDevice(): FakeDevice {
  const device: FakeDevice = {
    battery: {
      status: { level: 0.9, isCharging: false },
      getStatus: async () => device.battery.status,
    },
    display: { mode: 'normal', setMode: async (mode) => void (device.display.mode = mode) },
    foregroundService: {
      isRunning: false,
      start: async () => void (device.foregroundService.isRunning = true),
      stop: async () => void (device.foregroundService.isRunning = false),
    },
    haptics: { feedbacks: [], play: (feedback) => void device.haptics.feedbacks.push(feedback) },
    journal: {
      text: null,
      read: () => device.journal.text,
      write: (text) => void (device.journal.text = text),
      clear: () => void (device.journal.text = null),
    },
    lifecycle: createFakeLifecycle(),
    locale: {
      preferences: { uses24HourClock: true, firstWeekday: 1 },
      getPreferences: () => device.locale.preferences,
    },
    player: {
      sound: null,
      isVibrating: false,
      playSound: async (soundId, volume) => void (device.player.sound = { soundId, volume }),
      stopSound: () => void (device.player.sound = null),
      startVibration: () => void (device.player.isVibrating = true),
      stopVibration: () => void (device.player.isVibrating = false),
    },
    timeZone: {
      hasChanged: false,
      reloadCount: 0,
      isStale: () => device.timeZone.hasChanged,
      reloadApp: async () => void (device.timeZone.reloadCount += 1),
    },
  };
  return device;
}

function createFakeLifecycle(): FakeDevice['lifecycle'] {
  const listeners = new Set<(isInForeground: boolean) => void>();
  let isInForeground = true;
  return {
    isInForeground: () => isInForeground,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setInForeground(nextIsInForeground) {
      if (nextIsInForeground === isInForeground) return;
      isInForeground = nextIsInForeground;
      listeners.forEach((listener) => listener(isInForeground));
    },
    clearListeners: () => listeners.clear(),
  };
}
