import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { FLIP_MS } from '@/constants/timing';

import { Deferred } from './Deferred';

const HALF_TURN_DEGREES = 180;

interface FaceProps {
  angle: SharedValue<number>;
  /** The value of `angle` at which this face looks at the learner. */
  facingAngle: number;
  isVisible: boolean;
  children: ReactNode;
}

function Face({ angle, facingAngle, isVisible, children }: FaceProps): ReactElement {
  // Opacity hides the far face, because `backfaceVisibility` is unreliable on Android.
  const animatedStyle = useAnimatedStyle(() => {
    const rotation = angle.get() - facingAngle;
    return {
      opacity: Math.abs(rotation) < HALF_TURN_DEGREES / 2 ? 1 : 0,
      transform: [{ perspective: 1200 }, { rotateY: `${rotation}deg` }],
    };
  });
  return (
    <Animated.View
      aria-hidden={!isVisible}
      style={[styles.face, isVisible ? styles.visibleFace : styles.hiddenFace, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface FlipViewProps {
  isFlipped: boolean;
  front: ReactNode;
  back: ReactNode;
}

/** Fills its parent with two faces. A screen reader reaches only the visible one. */
export function FlipView({ isFlipped, front, back }: FlipViewProps): ReactElement {
  const targetAngle = isFlipped ? HALF_TURN_DEGREES : 0;
  const angle = useSharedValue(targetAngle);

  useEffect(() => {
    angle.set(withTiming(targetAngle, { duration: FLIP_MS }));
  }, [angle, targetAngle]);

  return (
    // A view of its own keeps the rotating faces from cutting through their siblings on iOS.
    <View collapsable={false} style={styles.container}>
      <Face angle={angle} facingAngle={0} isVisible={!isFlipped}>
        {front}
      </Face>
      <Face angle={angle} facingAngle={HALF_TURN_DEGREES} isVisible={isFlipped}>
        <Deferred>{back}</Deferred>
      </Face>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  face: { position: 'absolute', inset: 0 },
  visibleFace: { zIndex: 1 },
  hiddenFace: { pointerEvents: 'none' },
});
