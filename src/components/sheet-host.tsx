import { createContext, type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

interface SheetEntry {
  element: ReactElement;
  /** False while another screen covers the screen that opened the sheet. */
  isActive: boolean;
}

/** Adds or updates the sheet `id`, or removes it when `entry` is null. */
type SetSheet = (id: string, entry: SheetEntry | null) => void;

export const SheetHostContext = createContext<SetSheet>(() => {
  throw new Error('Sheet requires a SheetHost ancestor.');
});

/**
 * Renders the open sheets above `children`, in opening order. They are plain views and not
 * `Modal`s: iOS presents only one sibling `Modal` at a time, and a `Modal` covers toasts and the
 * ringing screen.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [entries, setEntries] = useState<ReadonlyMap<string, SheetEntry>>(new Map());
  const setSheet = useCallback<SetSheet>((id, entry) => {
    setEntries((previousEntries) => {
      const nextEntries = new Map(previousEntries);
      if (entry) nextEntries.set(id, entry);
      else nextEntries.delete(id);
      return nextEntries;
    });
  }, []);
  const topEntry = [...entries.values()].filter((entry) => entry.isActive).at(-1);

  return (
    <SheetHostContext value={setSheet}>
      <View aria-hidden={topEntry !== undefined} collapsable={false} style={styles.screens}>
        {children}
      </View>
      {[...entries].map(([id, entry]) => (
        <View
          key={id}
          aria-hidden={entry !== topEntry}
          collapsable={false}
          style={[StyleSheet.absoluteFill, !entry.isActive && styles.inactive]}
        >
          {entry.element}
        </View>
      ))}
    </SheetHostContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  // An inactive sheet stays mounted, so that it keeps its typed text.
  inactive: { display: 'none' },
});
