import { type ReactElement, useRef, useState } from 'react';
import { type GestureResponderEvent, Pressable, StyleSheet, TextInput, View } from 'react-native';

import { Text } from '../../src/components/text';
import { colors, fonts } from '../../src/theme';
import type { WheelColumn } from './wheel-columns';

export const ROW_HEIGHT = 40;
const DRAG_THRESHOLD = 8;

interface WheelProps {
  column: WheelColumn;
  onSelect: (index: number) => void;
}

/** One column of the picker. Drag it, tap a neighboring row, or type into the middle row. */
export function Wheel({ column, onSelect }: WheelProps): ReactElement {
  const { name, labels, selectedIndex } = column;
  const [typedText, setTypedText] = useState<string | null>(null);
  const dragStartRef = useRef({ pageY: 0, index: 0 });

  function recordDragStart({ nativeEvent }: GestureResponderEvent): boolean {
    dragStartRef.current = { pageY: nativeEvent.pageY, index: selectedIndex };
    return false;
  }

  function getDragDistance({ nativeEvent }: GestureResponderEvent): number {
    return dragStartRef.current.pageY - nativeEvent.pageY;
  }

  function selectRow(index: number | null): void {
    setTypedText(null);
    if (index !== null && index !== selectedIndex) onSelect(index);
  }

  function handleDrag(event: GestureResponderEvent): void {
    const rowCount = Math.round(getDragDistance(event) / ROW_HEIGHT);
    selectRow(resolveIndex(column, dragStartRef.current.index + rowCount));
  }

  function handleTyping(text: string): void {
    setTypedText(text);
    const index = labels.findIndex((label) => normalizeLabel(label) === normalizeLabel(text));
    if (index >= 0) onSelect(index);
  }

  function renderNeighbor(offset: number): ReactElement {
    const index = resolveIndex(column, selectedIndex + offset);
    if (index === null) return <View key={offset} style={styles.row} />;
    return (
      <Pressable
        key={offset}
        role="button"
        aria-label={`${name} ${labels[index]}`}
        onPress={() => selectRow(index)}
        style={[styles.row, Math.abs(offset) === 2 && styles.outerRow]}
      >
        <Text color="tertiary" allowFontScaling={false} selectable={false} style={styles.label}>
          {labels[index]}
        </Text>
      </Pressable>
    );
  }

  return (
    <View
      onStartShouldSetResponderCapture={recordDragStart}
      onMoveShouldSetResponderCapture={(event) => Math.abs(getDragDistance(event)) > DRAG_THRESHOLD}
      onResponderMove={handleDrag}
      style={styles.wheel}
    >
      {[-2, -1].map(renderNeighbor)}
      <TextInput
        aria-label={name}
        value={typedText ?? labels[selectedIndex]}
        onChangeText={handleTyping}
        onBlur={() => setTypedText(null)}
        selectTextOnFocus
        allowFontScaling={false}
        keyboardAppearance="dark"
        style={styles.selectedRow}
      />
      {[1, 2].map(renderNeighbor)}
    </View>
  );
}

/** Wraps `index` on a cyclic column. Returns null beyond the ends of any other. */
function resolveIndex({ labels, isCyclic }: WheelColumn, index: number): number | null {
  if (isCyclic) return ((index % labels.length) + labels.length) % labels.length;
  return index >= 0 && index < labels.length ? index : null;
}

function normalizeLabel(label: string): string {
  return label.toLowerCase().replace(/^0(?=\d)/, '');
}

const styles = StyleSheet.create({
  wheel: { width: 76 },
  row: { height: ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  outerRow: { opacity: 0.55, transform: [{ scaleY: 0.75 }] },
  label: { fontSize: 21, lineHeight: 28, fontVariant: ['tabular-nums'] },
  selectedRow: {
    height: ROW_HEIGHT,
    padding: 0,
    textAlign: 'center',
    color: colors.primary,
    fontFamily: fonts.regular,
    fontSize: 24,
    fontVariant: ['tabular-nums'],
  },
});
