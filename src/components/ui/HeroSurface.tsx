import { memo, type ReactElement, useId } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

import { createStarPath } from './starGeometry';

const TILE_SIZE = 64;
const TILE_PATH = [TILE_SIZE / 2, TILE_SIZE / 5]
  .map((radius) =>
    createStarPath({ centerX: TILE_SIZE / 2, centerY: TILE_SIZE / 2, radius, innerRatio: 0.765 }),
  )
  .join('');

const Lattice = memo(function Lattice(): ReactElement {
  const colors = useColors();
  const patternId = useId();
  return (
    <View aria-hidden style={styles.lattice}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            width={TILE_SIZE}
            height={TILE_SIZE}
            patternUnits="userSpaceOnUse"
          >
            <Path d={TILE_PATH} fill="none" stroke={colors.heroAccent} strokeOpacity={0.075} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
});

interface HeroSurfaceProps extends ViewProps {
  /** A "header" starts at the top of the screen, and a "plain" surface has no corners. */
  shape?: 'card' | 'header' | 'plain';
}

/** The emerald surface with its star lattice. */
export function HeroSurface({
  shape = 'card',
  style,
  children,
  ...viewProps
}: HeroSurfaceProps): ReactElement {
  const colors = useColors();
  return (
    <View {...viewProps} style={[styles[shape], { backgroundColor: colors.hero }, style]}>
      <Lattice />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: RADIUS.hero, padding: SPACING.lg + SPACING.xs },
  header: {
    overflow: 'hidden',
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
  },
  plain: { overflow: 'hidden' },
  lattice: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
