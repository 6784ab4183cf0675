import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Platform, View, type AccessibilityProps } from 'react-native';

import { playSelectionHaptic } from '@/components/haptics';
import { Icon, type IconName } from '@/components/Icon';
import { COMPACT_FONT_SCALE, Text } from '@/components/Text';
import { createStylesHook } from '@/components/theme';
import { Touchable } from '@/components/Touchable';
import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/theme';

interface Tab {
  routeName: string;
  label: string;
  icon: IconName;
  selectedIcon: IconName;
}

const TABS: readonly Tab[] = [
  { routeName: 'index', label: 'Tools', icon: 'grid-outline', selectedIcon: 'grid' },
  { routeName: 'jobs', label: 'Jobs', icon: 'briefcase-outline', selectedIcon: 'briefcase' },
  { routeName: 'time', label: 'Time', icon: 'time-outline', selectedIcon: 'time' },
  { routeName: 'settings', label: 'Settings', icon: 'settings-outline', selectedIcon: 'settings' },
];

/** iOS has no trait for the `tab` role, so there a tab is a button whose label gives its position. */
function getAccessibilityProps(label: string, index: number): AccessibilityProps {
  return Platform.OS === 'ios'
    ? { role: 'button', 'aria-label': `${label}, tab, ${index + 1} of ${TABS.length}` }
    : { role: 'tab', 'aria-label': label };
}

/** Taller than the stock bar, for gloves, and it grows with the text size. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();

  function selectTab(routeName: string): void {
    playSelectionHaptic();
    // `useScrollToTop` listens for this event.
    const target = state.routes.find((route) => route.name === routeName)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.row}>
        {TABS.map(({ routeName, label, icon, selectedIcon }, index) => {
          const isSelected = state.routes[state.index]?.name === routeName;
          const tone = isSelected ? 'accent' : 'muted';
          return (
            <Touchable
              key={routeName}
              {...getAccessibilityProps(label, index)}
              aria-selected={isSelected}
              onPress={() => selectTab(routeName)}
              style={styles.tab}
            >
              <Icon name={isSelected ? selectedIcon : icon} size={25} tone={tone} />
              <Text
                variant="label"
                tone={tone}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                style={styles.label}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  row: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  label: { textTransform: 'none', letterSpacing: 0 },
}));
