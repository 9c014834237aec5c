import { useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/layout';

const NARROW_WIDTH = 350;
const SHORT_HEIGHT = 700;
const LARGE_FONT_SCALE = 1.3;

interface ContentLayout {
  /** The width of the content column, inside its gutters. */
  contentWidth: number;
  isNarrow: boolean;
  isShort: boolean;
  hasLargeText: boolean;
}

export function useContentLayout(): ContentLayout {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    contentWidth: Math.min(width, MAX_CONTENT_WIDTH) - 2 * SPACING.lg,
    isNarrow: width < NARROW_WIDTH,
    isShort: height < SHORT_HEIGHT,
    hasLargeText: fontScale > LARGE_FONT_SCALE,
  };
}
