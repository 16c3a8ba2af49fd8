import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '../../components/text';
import type { CompletedSession } from '../../domain/sessions/session';
import { getSessionZone } from '../../domain/time/session-zone';
import { useSessionClock } from '../../hooks/use-session-clock';
import { useTimeFormat } from '../../hooks/use-time-format';
import { COMPACT_FONT_SCALE, textVariants } from '../../theme';
import { layOutTimeLabels } from './time-labels';

const LABEL_WIDTH_24_HOUR = 42;
const LABEL_WIDTH_12_HOUR = 60;

export function TimeAxis({
  session,
  width,
}: {
  session: CompletedSession;
  width: number;
}): ReactElement {
  const { formatTime } = useSessionClock(getSessionZone(session));
  const { uses24HourClock } = useTimeFormat();
  const fontScale = Math.min(useWindowDimensions().fontScale, COMPACT_FONT_SCALE);
  const labelWidth = (uses24HourClock ? LABEL_WIDTH_24_HOUR : LABEL_WIDTH_12_HOUR) * fontScale;
  return (
    <View aria-hidden style={{ height: textVariants.caption.lineHeight * fontScale }}>
      {layOutTimeLabels(session, width, labelWidth).map(({ instant, left, align }) => (
        <Text
          key={left}
          variant="caption"
          color="tertiary"
          align={align}
          isTabular
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={[styles.label, { left, width: labelWidth }]}
        >
          {formatTime(instant)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ label: { position: 'absolute' } });
