import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '../../components/icon';
import { MoodFace } from '../../components/mood-face';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import {
  describeMood,
  describeSleep,
  SESSION_TYPE_NAMES,
} from '../../domain/history/describe-session';
import type { HistoryEntry } from '../../domain/history/history';
import { getSessionZone, getZoneOffsetMin } from '../../domain/time/session-zone';
import type { Instant } from '../../domain/time/units';
import type { TimeFormat } from '../../hooks/use-time-format';
import { COMPACT_FONT_SCALE, getTint, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';

const FACE_SIZE = 28;
/** The largest at which a word of the title fits between the badge and the face. */
const MAX_FONT_SCALE = 1.6;

interface HistoryRowProps extends HistoryEntry {
  /** The name of the session's day, such as "Today". */
  day: string;
  isFirstOfDay: boolean;
  timeFormat: TimeFormat;
}

export const HistoryRow = memo(function HistoryRow({
  session,
  tagNames,
  day,
  isFirstOfDay,
  timeFormat,
}: HistoryRowProps): ReactElement {
  const { id, type, mood, startedAt, endedAt } = session;
  const formatTime = (instant: Instant): string =>
    timeFormat.formatTime(instant, getZoneOffsetMin(instant, getSessionZone(session)));
  const title = session.isEndUnconfirmed ? 'Needs an end time' : describeSleep(session);
  const time =
    type === 'nap' ? formatTime(startedAt) : `${formatTime(startedAt)} – ${formatTime(endedAt)}`;
  const tags = tagNames.join(', ');
  const label = [SESSION_TYPE_NAMES[type], day, time, title, tags, mood && describeMood(mood)];
  const chevron = <Icon name="chevron-right" size={18} color="tertiary" />;

  return (
    <View>
      {isFirstOfDay && (
        <Text
          role="heading"
          variant="secondary"
          color="secondary"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.day}
        >
          {day}
        </Text>
      )}
      <View style={styles.row}>
        <Touchable
          aria-label={label.filter(Boolean).join(', ')}
          onPress={() => router.navigate(`/sessions/${id}`)}
          style={styles.summary}
        >
          <View style={[styles.badge, { backgroundColor: getTint(type) }]}>
            <Icon name={type === 'nap' ? 'sun' : 'moon'} size={20} color={type} />
          </View>
          <View style={styles.texts}>
            <Text variant="heading" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {title}
            </Text>
            <Subtitle time={time} tags={tags} />
          </View>
          {mood !== null && (
            <View style={styles.trailing}>
              <MoodFace mood={mood} size={FACE_SIZE} color="secondary" />
              {chevron}
            </View>
          )}
        </Touchable>
        {mood === null && (
          <Touchable
            aria-label={`Rate the ${type} of ${day}, ${time}`}
            onPress={() => router.navigate(`/rate/${id}`)}
            style={[styles.trailing, styles.rateButton]}
          >
            <Text variant="secondary" color={type} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              Rate
            </Text>
            {chevron}
          </Touchable>
        )}
      </View>
    </View>
  );
});

/** `time` has its own text, because a right-to-left tag in the same one would reverse the range. */
function Subtitle({ time, tags }: { time: string; tags: string }): ReactElement {
  const isStacked = useWindowDimensions().fontScale > COMPACT_FONT_SCALE;
  const textProps = {
    variant: 'secondary',
    color: 'secondary',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;
  return (
    <View style={!isStacked && styles.subtitle}>
      <Text {...textProps} style={styles.time}>
        {tags && !isStacked ? `${time} ·` : time}
      </Text>
      {tags !== '' && (
        <Text {...textProps} align="left" numberOfLines={1} style={styles.tags}>
          {tags}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  day: { paddingTop: spacing.md },
  row: { flexDirection: 'row' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  badge: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  texts: { flex: 1 },
  subtitle: { flexDirection: 'row', gap: 3 },
  time: { flexShrink: 0 },
  tags: { flexShrink: 1 },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  rateButton: { paddingLeft: spacing.md },
});
