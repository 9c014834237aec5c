import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { MiniPlayer } from '@/components/player/MiniPlayer';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { CONTENT_COLUMN, FLOATING_SHADOW, MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { MINI_PLAYER_GAP, MINI_PLAYER_HEIGHT, TAB_BAR_HEIGHT } from '@/constants/tabBarMetrics';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useColors } from '@/hooks/useColors';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';

import type { TabParamList } from './routes';

/** VoiceOver has no trait for a tab, and would announce no role at all. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const TAB_ICONS = {
  Names: 'book',
  Learn: 'school',
  Progress: 'stats-chart',
  Settings: 'settings',
} as const;

export function FloatingTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { bottomOffset, hasMiniPlayer } = useTabBarLayout();

  function openTab(route: (typeof state.routes)[number]): void {
    // The event lets the focused tab scroll back to its top.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View role="navigation" style={[styles.container, { paddingBottom: bottomOffset }]}>
      <View style={[styles.backdrop, { backgroundColor: colors.background }]} />
      {hasMiniPlayer && <MiniPlayer />}
      <View
        role="tablist"
        style={[
          styles.bar,
          {
            backgroundColor: colors.surface,
            borderColor: colors.border,
            boxShadow: `${FLOATING_SHADOW} ${colors.shadow}`,
          },
        ]}
      >
        {state.routes.map((route, index) => {
          const tabName = route.name as keyof TabParamList;
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'textSecondary';
          const icon = TAB_ICONS[tabName];
          return (
            <Touchable
              key={route.key}
              role={TAB_ROLE}
              aria-label={t(`tabs.${tabName}`)}
              aria-selected={isSelected}
              onPress={() => openTab(route)}
              style={[
                styles.tab,
                { backgroundColor: isSelected ? colors.primarySoft : colors.surface },
              ]}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} color={color} size={22} />
              <AppText variant="small" color={color} maxFontScale={MAX_FONT_SCALE.none}>
                {t(`tabs.${tabName}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...CONTENT_COLUMN, position: 'absolute', bottom: 0, gap: MINI_PLAYER_GAP },
  // Content slides behind the top pill and does not reappear between or below the bars.
  backdrop: { position: 'absolute', top: MINI_PLAYER_HEIGHT / 2, right: 0, bottom: 0, left: 0 },
  bar: {
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    padding: 5,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  // Longer labels get wider tabs, so that "Apprendre" fits its pill on a narrow phone.
  tab: {
    flexGrow: 1,
    flexBasis: 'auto',
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.pill,
  },
});
