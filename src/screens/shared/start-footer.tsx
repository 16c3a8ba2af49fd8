import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { Text } from '../../components/text';
import type { SessionType } from '../../domain/sessions/session';
import type { SessionSetup } from '../../domain/sessions/session-setup';
import type { Instant } from '../../domain/time/units';
import { useSave } from '../../hooks/use-save';
import { useServices } from '../../hooks/use-services';
import { useSettings } from '../../hooks/use-settings';
import { spacing } from '../../theme';
import { AlarmRiskLine } from './alarm-risk-line';
import { AlarmSummary, NOTE_PROPS } from './alarm-summary';
import { FirstRunSheet } from './first-run-sheet';
import { PermissionNotice } from './permission-notice';

const BUTTONS = {
  nap: { label: 'Start', variant: 'primary' },
  night: { label: 'Start night', variant: 'night' },
} as const;

interface StartFooterProps {
  sessionType: SessionType;
  /** Null for a night without an alarm. */
  latestAlarmAt: Instant | null;
  /** Disables Start, and says why. */
  error: string | null;
  /** A consequence of a valid setup that the user may not intend. */
  warning: string | null;
  /** The first-run guide is about detection, so it waits for a session that uses it. */
  usesSensor: boolean;
  /** Builds the setup for a start at this moment. */
  createSetup: () => SessionSetup;
}

/** The Start button of both setup screens, with the notices that can precede a session. */
export function StartFooter({
  sessionType,
  latestAlarmAt,
  error,
  warning,
  usesSensor,
  createSetup,
}: StartFooterProps): ReactElement {
  const { session } = useServices();
  const { hasSeenGuide } = useSettings();
  const [openSheet, setOpenSheet] = useState<'guide' | 'permission' | null>(null);
  const { save: start } = useSave(
    (options: { shouldIgnoreBlock?: boolean }) => session.start(createSetup(), options),
    { onSuccess: (result) => setOpenSheet(result === 'blocked' ? 'permission' : null) },
  );

  return (
    <>
      <View style={styles.notes}>
        <AlarmRiskLine sessionType={sessionType} />
        {warning ? (
          <Text {...NOTE_PROPS} color="nap">
            {warning}
          </Text>
        ) : null}
        {error ? (
          <Text {...NOTE_PROPS}>{error}</Text>
        ) : (
          <AlarmSummary latestAlarmAt={latestAlarmAt} />
        )}
      </View>
      <Button
        {...BUTTONS[sessionType]}
        haptic="impact"
        isDisabled={error !== null}
        onPress={() => (usesSensor && !hasSeenGuide ? setOpenSheet('guide') : start({}))}
      />
      <FirstRunSheet
        isVisible={openSheet === 'guide'}
        sessionType={sessionType}
        onContinue={() => start({})}
        onClose={() => setOpenSheet(null)}
      />
      <PermissionNotice
        isVisible={openSheet === 'permission'}
        onContinue={() => start({ shouldIgnoreBlock: true })}
        onGranted={() => start({})}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notes: { gap: spacing.xs / 2, marginHorizontal: -spacing.sm },
});
