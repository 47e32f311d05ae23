import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { colors, radii, sizes, spacing } from '@/config/theme';
import { useTranslation } from '@/context/LocaleProvider';
import { getElement } from '@/face/arrayElement';

import type { TabParamList } from './routes';

const MAX_LABEL_FONT_SCALE = 1.2;
/** VoiceOver identifies tabs only inside a `tabbar`, a role that Android lacks. */
const TAB_BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

/** In the order of TabNavigator's screens. */
const TABS: readonly { name: keyof TabParamList; icon: IconName; selectedIcon: IconName }[] = [
  { name: 'Routines', icon: 'sparkles-outline', selectedIcon: 'sparkles' },
  { name: 'Acupoints', icon: 'locate-outline', selectedIcon: 'locate' },
  { name: 'Favorites', icon: 'heart-outline', selectedIcon: 'heart' },
  { name: 'Profile', icon: 'person-outline', selectedIcon: 'person' },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();

  function selectTab(tabIndex: number): void {
    const route = getElement(state.routes, tabIndex);
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View
      accessibilityRole={TAB_BAR_ROLE}
      collapsable={false}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {TABS.map(({ name, icon, selectedIcon }, tabIndex) => {
        const isSelected = tabIndex === state.index;
        const color = isSelected ? 'accent' : 'textSecondary';
        const label = t(`common.tabs.${name}`);
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => selectTab(tabIndex)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Icon name={isSelected ? selectedIcon : icon} size={22} color={color} />
            <Text
              variant="tabLabel"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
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
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.button,
  },
  selectedTab: { backgroundColor: colors.accentFill },
});
