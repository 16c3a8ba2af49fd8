import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/card';
import { MoodFace } from '../../components/mood-face';
import { Text } from '../../components/text';
import { describeMood } from '../../domain/history/describe-session';
import type { CompletedSession } from '../../domain/sessions/session';
import type { Tag } from '../../domain/tags/tag';
import { colors, spacing } from '../../theme';
import { CardHeader } from './card-header';

const FACE_SIZE = 36;

export function RatingCard({
  session,
  tags,
}: {
  session: CompletedSession;
  tags: Tag[];
}): ReactElement {
  const { id, type, mood, note } = session;
  const action =
    mood === null
      ? { label: 'Rate', accessibilityLabel: 'Rate this session' }
      : { label: 'Edit', accessibilityLabel: 'Edit mood, tags and note' };
  return (
    <Card>
      <CardHeader
        title={mood === null ? 'Not rated yet' : describeMood(mood)}
        icon={mood !== null && <MoodFace mood={mood} size={FACE_SIZE} color={type} isFilled />}
        accent={type}
        action={{ ...action, onPress: () => router.navigate(`/rate/${id}`) }}
      />
      {tags.length > 0 && (
        <View style={styles.tags}>
          {tags.map((tag) => (
            // Unlike a `Chip`, this wraps, so that a long name is shown whole.
            <View key={tag.id} style={styles.tag}>
              <Text variant="secondary" color="secondary">
                {tag.name}
              </Text>
            </View>
          ))}
        </View>
      )}
      {note !== null && (
        <Text color="secondary" selectable>
          {note}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: 18,
    borderWidth: 1,
    borderColor: colors.outline,
  },
});
