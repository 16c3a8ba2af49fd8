// Provides `localStorage` on a phone.
import 'expo-sqlite/localStorage/install';

import type { TextStore } from '../../src/ports/text-store';

export function createLocalTextStore(key: string): TextStore {
  return {
    read: () => localStorage.getItem(key),
    write: (text) => localStorage.setItem(key, text),
    clear: () => localStorage.removeItem(key),
  };
}
