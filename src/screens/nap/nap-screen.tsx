import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Banner } from '../../components/banner';
import { Card } from '../../components/card';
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
import { describeLatestAlarm } from '../shared/describe-latest-alarm';
import { NO_SENSOR_MESSAGES } from '../shared/no-sensor-messages';
import { StartFooter } from '../shared/start-footer';
import { TagPicker } from '../shared/tag-picker';
import { DeadlineRow } from './deadline-row';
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

  function describeAlarm(): string {
    if (deadlineError) return 'Change the "Wake me by" time to start';
    const source = isPlainTimer ? 'timer' : 'sensor';
    const plan = { ...setup, source, startedAt: now, wakeTargetAt: null } as const;
    const latestAlarm = describeLatestAlarm(getLatestAlarmAt(plan), formatTime);
    const sleepMin = getShortenedSleepMin(plannedSleepMin, deadlineAt, now);
    return sleepMin === null ? latestAlarm : `At most ${sleepMin} min of sleep\n${latestAlarm}`;
  }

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
          summary={describeAlarm()}
          usesSensor={!isPlainTimer}
          isValid={!deadlineError}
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
      <Card isList>
        <DeadlineRow
          deadlineAt={deadlineAt}
          now={now}
          error={deadlineError && DEADLINE_ERROR_MESSAGES[deadlineError]}
          onToggle={toggleDeadline}
          onPick={pickDeadline}
        />
      </Card>
      <TagPicker selectedTagIds={setup.tagIds} onChange={(tagIds) => change({ tagIds })} />
      <CircadianHintCard />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { marginTop: -spacing.sm, marginBottom: spacing.xs },
  duration: { textAlign: 'center', marginBottom: -spacing.sm },
});
