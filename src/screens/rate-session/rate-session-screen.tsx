import { router } from 'expo-router';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { navigateBack } from '../../components/back-header';
import { Button } from '../../components/button';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import { TextField } from '../../components/text-field';
import { useIsKeyboardVisible } from '../../components/use-is-keyboard-visible';
import { getValidationError } from '../../domain/get-validation-error';
import type { SessionDetail } from '../../domain/history/history';
import { noteSchema } from '../../domain/history/rating';
import { MAX_NOTE_LENGTH } from '../../domain/sessions/session';
import { countCodePoints } from '../../domain/text-length';
import { useSave } from '../../hooks/use-save';
import { useServices } from '../../hooks/use-services';
import { spacing } from '../../theme';
import { SessionLoader } from '../shared/session-loader';
import { TagPicker } from '../shared/tag-picker';
import { useDiscardGuard } from '../shared/use-discard-guard';
import { MoodPicker } from './mood-picker';
import { RatingPrompt } from './rating-prompt';

const VISIBLE_TAG_COUNT = 6;

/** Rates a session after its alarm, or edits the rating later. */
export function RateSessionScreen(): ReactElement {
  return (
    <SessionLoader renderSession={(detail) => <RatingForm key={detail.session.id} {...detail} />} />
  );
}

function RatingForm({ session, tags }: SessionDetail): ReactElement {
  const { history } = useServices();
  const [isEditing] = useState(session.mood !== null);
  const [mood, setMood] = useState(session.mood);
  const [tagIds, setTagIds] = useState(tags.map((tag) => tag.id));
  const [note, setNote] = useState(session.note ?? '');
  const [isSaved, setIsSaved] = useState(false);
  const { save, isSaving } = useSave(
    () => history.rateSession(session.id, { mood, tagIds, note }),
    {
      onSuccess: () => setIsSaved(true),
    },
  );
  const noteError = getValidationError(noteSchema, note);
  const discardSheet = useDiscardGuard(
    !isSaved && note.trim() !== (session.note ?? '').trim(),
    'Discard your note?',
  );

  // Navigates only after the render that switches the discard guard off.
  useEffect(() => {
    if (isSaved) router.dismissTo(`/sessions/${session.id}`);
  }, [isSaved, session.id]);

  // iOS does not scroll to the focused field when the keyboard shrinks the scroll view.
  const scrollViewRef = useRef<ScrollView>(null);
  const [isNoteFocused, setIsNoteFocused] = useState(false);
  const isTypingNote = useIsKeyboardVisible() && isNoteFocused;
  useEffect(() => {
    if (isTypingNote) scrollViewRef.current?.scrollToEnd();
  }, [isTypingNote]);

  return (
    <Screen
      scrollViewRef={scrollViewRef}
      header={
        <Button
          label={isEditing ? 'Cancel' : 'Skip'}
          variant="text"
          onPress={navigateBack}
          style={styles.skipButton}
        />
      }
      footer={
        <Button
          label="Save"
          variant={session.type === 'night' ? 'night' : 'primary'}
          isDisabled={noteError !== null}
          isLoading={isSaving || isSaved}
          onPress={save}
        />
      }
      contentStyle={styles.content}
    >
      <RatingPrompt session={session} />
      <MoodPicker value={mood} onChange={setMood} accent={session.type} />
      <View style={styles.section}>
        <Text role="heading" variant="heading">
          Tags
        </Text>
        <TagPicker
          selectedTagIds={tagIds}
          onChange={setTagIds}
          accent={session.type}
          visibleTagCount={VISIBLE_TAG_COUNT}
        />
      </View>
      <View style={styles.section}>
        <Text role="heading" variant="heading">
          Note
        </Text>
        <TextField
          label="Note"
          isLabelHidden
          multiline
          // The field grows instead, so that the screen scrolls to keep the caret above the keyboard.
          scrollEnabled={false}
          value={note}
          onChangeText={setNote}
          onFocus={() => setIsNoteFocused(true)}
          onBlur={() => setIsNoteFocused(false)}
          placeholder="Anything worth remembering?"
          suffix={`${countCodePoints(note)} / ${MAX_NOTE_LENGTH}`}
          error={noteError}
        />
      </View>
      {discardSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skipButton: { alignSelf: 'flex-end', justifyContent: 'flex-end' },
  content: { gap: spacing.xl },
  section: { gap: spacing.sm, paddingTop: spacing.sm },
});
