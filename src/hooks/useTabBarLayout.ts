import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/layout';
import {
  MINI_PLAYER_GAP,
  MINI_PLAYER_HEIGHT,
  TAB_BAR_HEIGHT,
  TAB_BAR_MIN_BOTTOM_OFFSET,
} from '@/constants/tabBarMetrics';

import { usePlayer } from './useAppStores';

interface TabBarLayout {
  bottomOffset: number;
  hasMiniPlayer: boolean;
  /** The bottom padding that lets a tab's content scroll clear of the floating bars. */
  contentPadding: number;
}

export function useTabBarLayout(): TabBarLayout {
  const bottomOffset = Math.max(useSafeAreaInsets().bottom, TAB_BAR_MIN_BOTTOM_OFFSET);
  const hasMiniPlayer = usePlayer((player) => player.status !== 'stopped');
  const miniPlayerHeight = hasMiniPlayer ? MINI_PLAYER_HEIGHT + MINI_PLAYER_GAP : 0;
  const contentPadding = bottomOffset + TAB_BAR_HEIGHT + miniPlayerHeight + SPACING.lg;
  return { bottomOffset, hasMiniPlayer, contentPadding };
}
