import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { navigateBack } from '../../components/back-header';
import { Button } from '../../components/button';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import { TextField } from '../../components/text-field';
import { getValidationError } from '../../domain/get-validation-error';
import { summarizeSession } from '../../domain/history/describe-session';
import type { SessionDetail } from '../../domain/history/history';
import { noteSchema } from '../../domain/history/rating';
import { MAX_NOTE_LENGTH } from '../../domain/sessions/session';
import { countCodePoints } from '../../domain/text-length';
import { useSave } from '../../hooks/use-save';
import { useServices } from '../../hooks/use-services';
import { spacing } from '../../theme';
import { SessionLoader } from '../shared/session-loader';
import { TagPicker } from '../shared/tag-picker';
import { MoodPicker } from './mood-picker';
import { useDiscardGuard } from './use-discard-guard';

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
  const discardSheet = useDiscardGuard(!isSaved && note.trim() !== (session.note ?? '').trim());

  // Navigates only after the render that switches the discard guard off.
  useEffect(() => {
    if (isSaved) router.dismissTo(`/sessions/${session.id}`);
  }, [isSaved, session.id]);

  return (
    <Screen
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
      <View style={styles.title}>
        <Text variant="secondary" color={session.type}>
          {summarizeSession(session)}
        </Text>
        <Text role="heading" variant="title">
          {isEditing ? 'How did you feel?' : 'How do you feel?'}
        </Text>
      </View>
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
  title: { gap: spacing.xs },
  section: { gap: spacing.sm, paddingTop: spacing.sm },
});
