import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EdgeFade } from '../../components/edge-fade';
import { IconButton } from '../../components/icon-button';
import { SegmentedControl } from '../../components/segmented-control';
import { TabHeader } from '../../components/tab-header';
import { colors, MOTION_MS, SCREEN_MARGIN, spacing } from '../../theme';
import { HistoryList, openAddSession } from '../history/history-list';
import { Overview } from './overview';
import { COLLAPSE_DISTANCE, useSectionScroll } from './section-scroll';

const SECTION_OPTIONS = [
  { value: 'overview', label: 'Overview' },
  { value: 'history', label: 'History' },
] as const;

type Section = (typeof SECTION_OPTIONS)[number]['value'];

/** The title scrolls away with either section, and the control that switches them stays. */
export function InsightsScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const [section, setSection] = useState<Section>('overview');
  const headerOffset = useSharedValue(0);
  const scrollProps = useSectionScroll(headerOffset);
  const headerStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -headerOffset.get() }],
  }));
  const titleStyle = useAnimatedStyle(() => ({
    opacity: 1 - headerOffset.get() / COLLAPSE_DISTANCE,
  }));

  function selectSection(nextSection: Section): void {
    if (nextSection === section) return;
    setSection(nextSection);
    // A section mounts scrolled to its top, and emits no scroll event for that.
    headerOffset.set(withTiming(0, { duration: MOTION_MS }));
  }

  return (
    <View style={[styles.screen, { marginTop: insets.top }]}>
      <Animated.View style={[styles.header, headerStyle]}>
        <Animated.View style={titleStyle}>
          <TabHeader
            title="Insights"
            action={
              section === 'history' && (
                <IconButton icon="plus" label="Add a session" onPress={openAddSession} />
              )
            }
          />
        </Animated.View>
        <SegmentedControl
          label="Section"
          options={SECTION_OPTIONS}
          value={section}
          onChange={selectSection}
        />
        <EdgeFade edge="bottom" />
      </Animated.View>
      {section === 'overview' ? (
        <Overview scrollProps={scrollProps} />
      ) : (
        <HistoryList scrollProps={scrollProps} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  header: {
    zIndex: 1,
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.sm,
    backgroundColor: colors.background,
  },
});
