import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { Text } from '../../components/text';
import type { SessionType } from '../../domain/sessions/session';
import type { SessionSetup } from '../../domain/sessions/session-setup';
import { useSave } from '../../hooks/use-save';
import { useServices } from '../../hooks/use-services';
import { useSettings } from '../../hooks/use-settings';
import { COMPACT_FONT_SCALE, spacing } from '../../theme';
import { AlarmRiskLine } from './alarm-risk-line';
import { FirstRunSheet } from './first-run-sheet';
import { PermissionNotice } from './permission-notice';

const BUTTONS = {
  nap: { label: 'Start', variant: 'primary' },
  night: { label: 'Start night', variant: 'night' },
} as const;

const NOTE_PROPS = { align: 'center', maxFontSizeMultiplier: COMPACT_FONT_SCALE } as const;

interface StartFooterProps {
  sessionType: SessionType;
  /** When the alarm rings at the latest, or why Start is disabled. */
  summary: string;
  hasAlarm?: boolean;
  /** The first-run guide is about detection, so it waits for a session that uses it. */
  usesSensor: boolean;
  isValid: boolean;
  /** Builds the setup for a start at this moment. */
  createSetup: () => SessionSetup;
}

/** The Start button of both setup screens, with the notices that can precede a session. */
export function StartFooter({
  sessionType,
  summary,
  hasAlarm = true,
  usesSensor,
  isValid,
  createSetup,
}: StartFooterProps): ReactElement {
  const { platform, session } = useServices();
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
        <Text variant="secondary" color="secondary" {...NOTE_PROPS}>
          {summary}
        </Text>
        {/* An iPhone rings at its media volume, and stops sensing when it is locked. */}
        {platform === 'ios' && (
          <Text variant="caption" color="tertiary" {...NOTE_PROPS}>
            {hasAlarm
              ? 'Volume up, screen on: silent mode mutes a closed app'
              : 'Keep the screen on to track your sleep'}
          </Text>
        )}
      </View>
      <Button
        {...BUTTONS[sessionType]}
        haptic="impact"
        isDisabled={!isValid}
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
