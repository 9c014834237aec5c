import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '@/constants/colors';
import { useColors } from '@/hooks/useColors';

import { createStarPath } from './starGeometry';

const VIEW_BOX_SIZE = 100;
const STAR_PATH = createStarPath({ centerX: 50, centerY: 50, radius: 48 });
const STROKE_WIDTH = 1.3;
/** In view box units. A thicker line would blunt the points of a small star. */
const MAX_STROKE_UNITS = 5;

interface StarProps {
  size: number;
  fill?: ColorName;
  stroke?: ColorName;
  /** Centred on the star. */
  children?: ReactNode;
}

export function Star({
  size,
  fill = 'transparent',
  stroke = fill,
  children,
}: StarProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
          <Path
            d={STAR_PATH}
            fill={colors[fill]}
            stroke={colors[stroke]}
            strokeWidth={Math.min(MAX_STROKE_UNITS, (STROKE_WIDTH * VIEW_BOX_SIZE) / size)}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
});
