import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MoodFace } from '../../components/mood-face';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { MOOD_NAMES } from '../../domain/history/describe-session';
import { type Mood, MOODS } from '../../domain/sessions/session';
import { type Accent, COMPACT_FONT_SCALE, SCREEN_MARGIN, spacing } from '../../theme';

const MAX_FACE_SIZE = 68;
const FACE_GAP = spacing.md;

interface MoodPickerProps {
  value: Mood | null;
  /** Receives null when the user presses the selected mood again. */
  onChange: (mood: Mood | null) => void;
  accent: Accent;
}

export function MoodPicker({ value, onChange, accent }: MoodPickerProps): ReactElement {
  const { width } = useWindowDimensions();
  const columnWidth = (width - 2 * SCREEN_MARGIN + FACE_GAP) / MOODS.length;
  const faceSize = Math.min(MAX_FACE_SIZE, columnWidth - FACE_GAP);
  return (
    <View role="radiogroup" aria-label="Mood" style={styles.row}>
      {MOODS.map((mood) => {
        const isSelected = mood === value;
        return (
          <Touchable
            key={mood}
            role="radio"
            aria-label={MOOD_NAMES[mood]}
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => onChange(isSelected ? null : mood)}
            style={styles.option}
          >
            <MoodFace
              mood={mood}
              size={faceSize}
              color={isSelected ? accent : 'tertiary'}
              isFilled={isSelected}
            />
            <Text
              variant="secondary"
              color={isSelected ? accent : 'secondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {MOOD_NAMES[mood]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin aligns the outer faces, which are narrower than their columns, with the content.
  row: { flexDirection: 'row', marginHorizontal: -FACE_GAP / 2 },
  option: { flex: 1, alignItems: 'center', gap: spacing.xs },
});
