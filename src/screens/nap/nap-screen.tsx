import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Banner } from '../../components/banner';
import { Chip } from '../../components/chip';
import { Numeral } from '../../components/numeral';
import { Screen } from '../../components/screen';
import { TabHeader } from '../../components/tab-header';
import { getShortenedSleepMin } from '../../domain/sessions/nap-deadline';
import { getLatestAlarmAt } from '../../domain/sessions/session-alarm';
import { getDeadlineError } from '../../domain/sessions/session-setup';
import { useReadiness } from '../../hooks/use-readiness';
import { useTimeFormat } from '../../hooks/use-time-format';
import { COMPACT_FONT_SCALE, spacing } from '../../theme';
import { CircadianHintCard } from '../shared/circadian-hint-card';
import { DEADLINE_ERROR_MESSAGES } from '../shared/deadline-error-messages';
import { NO_SENSOR_MESSAGES } from '../shared/no-sensor-messages';
import { StartFooter } from '../shared/start-footer';
import { TagPicker } from '../shared/tag-picker';
import { DeadlineCard } from './deadline-card';
import { DurationPicker } from './duration-picker';
import { NapTimeline } from './nap-timeline';
import { useNapSetup } from './use-nap-setup';

/** On a shorter screen, the diagram would push "Wake me by" out of sight. */
const MIN_TIMELINE_SCREEN_HEIGHT = 660;

export function NapScreen(): ReactElement {
  const { now, setup, createSetup, change, toggleDeadline, pickDeadline } = useNapSetup();
  const { formatTime } = useTimeFormat();
  const { height } = useWindowDimensions();
  const isSensorMissing = useReadiness('nap')?.isSensorAvailable === false;
  const { plannedSleepMin, deadlineAt } = setup;
  const isPlainTimer = setup.isPlainTimer || isSensorMissing;
  const deadlineError = getDeadlineError(setup, now);
  const source = isPlainTimer ? 'timer' : 'sensor';
  const shortenedSleepMin = deadlineError
    ? null
    : getShortenedSleepMin(plannedSleepMin, deadlineAt, now);

  return (
    <Screen
      hasTabBar
      header={
        <TabHeader
          title="Nap"
          action={
            !isSensorMissing && (
              <Chip
                label="Plain timer"
                icon="timer"
                isSelected={isPlainTimer}
                maxFontScale={COMPACT_FONT_SCALE}
                onPress={() => change({ isPlainTimer: !isPlainTimer })}
              />
            )
          }
        />
      }
      footer={
        <StartFooter
          sessionType="nap"
          latestAlarmAt={getLatestAlarmAt({ ...setup, source, startedAt: now, wakeTargetAt: null })}
          error={deadlineError && 'Change the "Wake me by" time to start'}
          warning={shortenedSleepMin === null ? null : `At most ${shortenedSleepMin} min of sleep`}
          usesSensor={!isPlainTimer}
          createSetup={createSetup}
        />
      }
    >
      {isSensorMissing && <Banner tone="warning" message={NO_SENSOR_MESSAGES.nap} />}
      <View style={styles.hero}>
        <Numeral
          text={`${plannedSleepMin} min ${isPlainTimer ? 'timer' : 'of sleep'}`}
          size={84}
          unitSize={22}
          style={styles.duration}
        />
        {height >= MIN_TIMELINE_SCREEN_HEIGHT && (
          <NapTimeline
            isPlainTimer={isPlainTimer}
            deadline={deadlineAt === null ? null : formatTime(deadlineAt)}
          />
        )}
      </View>
      <DurationPicker
        durationMin={plannedSleepMin}
        onChange={(durationMin) => change({ plannedSleepMin: durationMin })}
      />
      <DeadlineCard
        deadlineAt={deadlineAt}
        now={now}
        error={deadlineError && DEADLINE_ERROR_MESSAGES[deadlineError]}
        onToggle={toggleDeadline}
        onPick={pickDeadline}
      />
      <TagPicker selectedTagIds={setup.tagIds} onChange={(tagIds) => change({ tagIds })} />
      <CircadianHintCard />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { marginTop: -spacing.md },
  duration: { textAlign: 'center' },
});
