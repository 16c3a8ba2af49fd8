import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { colors, COMPACT_FONT_SCALE, fonts, spacing } from '../../theme';

const TABS = [
  { routeName: 'index', label: 'Nap', icon: 'sun', accent: 'nap' },
  { routeName: 'night', label: 'Night', icon: 'moon', accent: 'night' },
  { routeName: 'alarms', label: 'Alarms', icon: 'alarm-clock', accent: 'nap' },
  { routeName: 'insights', label: 'Insights', icon: 'chart-no-axes-column', accent: 'nap' },
] as const;

export function TabLayout(): ReactElement {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const selectedRouteName = state.routes[state.index]?.name;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, label, icon, accent }) => {
        const isSelected = routeName === selectedRouteName;
        const color = isSelected ? accent : 'tertiary';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            haptic="selection"
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <Icon name={icon} size={24} color={color} />
            <Text
              variant="caption"
              color={color}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.label}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
  tab: { flex: 1, alignItems: 'center', paddingTop: spacing.sm, paddingBottom: spacing.xs },
  label: { fontFamily: fonts.medium },
});
