import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Chip } from '@/components/ui/Chip';
import { getSwipeDirection, SWIPE_ACTIVE_OFFSET_X } from '@/components/ui/swipe';
import { RADIUS, SPACING } from '@/constants/layout';
import { TRANSITION_MS } from '@/constants/timing';
import { useColors } from '@/hooks/useColors';

const FULL_TINT_DISTANCE = 60;
/** Generous, because a thumb swipes in an arc and a card rarely scrolls. */
const SCROLL_THRESHOLD = 24;
const MAX_TILT_DEGREES = 12;

function AnswerTint({
  isKnown,
  offsetX,
}: {
  isKnown: boolean;
  offsetX: SharedValue<number>;
}): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: clamp(((isKnown ? 1 : -1) * offsetX.get()) / FULL_TINT_DISTANCE, 0, 1),
  }));
  const tintStyle = isKnown
    ? { backgroundColor: colors.knownTint, borderColor: colors.heroSuccess }
    : { backgroundColor: colors.reviewTint, borderColor: colors.heroAccent };
  return (
    <Animated.View
      aria-hidden
      style={[styles.tint, !isKnown && styles.reviewTint, tintStyle, animatedStyle]}
    >
      {isKnown ? (
        <Chip icon="checkmark" tone="soft" label={t('flashcards.known')} />
      ) : (
        <Chip icon="refresh" tone="accent" label={t('flashcards.toReview')} />
      )}
    </Animated.View>
  );
}

interface SwipeCardProps {
  /** `isMoving` lasts until the card is back at rest, so the end of a drag is not also a tap. */
  renderContent: (isMoving: boolean) => ReactNode;
  /** An introduction leaves like a question, but takes no swipe and shows no tint. */
  isAnswerable: boolean;
  /** Once set, the card leaves the screen on the side of this answer. */
  pendingAnswer: boolean | null;
  onAnswer: (isKnown: boolean) => void;
}

/** A card that follows the finger: right is "Je sais", left is "À revoir". */
export function SwipeCard({
  renderContent,
  isAnswerable,
  pendingAnswer,
  onAnswer,
}: SwipeCardProps): ReactElement {
  const { width } = useWindowDimensions();
  const offsetX = useSharedValue(0);
  const entrance = useSharedValue(0);
  const [isMoving, setIsMoving] = useState(false);

  useEffect(() => {
    entrance.set(withTiming(1, { duration: TRANSITION_MS }));
  }, [entrance]);

  useEffect(() => {
    if (pendingAnswer !== null) {
      offsetX.set(withTiming((pendingAnswer ? 1.3 : -1.3) * width, { duration: TRANSITION_MS }));
    }
  }, [offsetX, pendingAnswer, width]);

  const panGesture = usePanGesture({
    activeOffsetX: SWIPE_ACTIVE_OFFSET_X,
    failOffsetY: [-SCROLL_THRESHOLD, SCROLL_THRESHOLD],
    testID: 'flashcard',
    enabled: isAnswerable && pendingAnswer === null,
    onActivate: () => {
      scheduleOnRN(setIsMoving, true);
    },
    onUpdate: ({ translationX }) => {
      offsetX.set(translationX);
    },
    onDeactivate: (event) => {
      const direction = getSwipeDirection(event, width);
      if (direction === 0) {
        offsetX.set(
          withTiming(0, { duration: TRANSITION_MS }, (isFinished) => {
            if (isFinished) scheduleOnRN(setIsMoving, false);
          }),
        );
      } else {
        scheduleOnRN(onAnswer, direction > 0);
      }
    },
  });

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: entrance.get(),
    transform: [
      { translateX: offsetX.get() },
      { rotate: `${(offsetX.get() / width) * MAX_TILT_DEGREES}deg` },
      { scale: 0.96 + 0.04 * entrance.get() },
    ],
  }));

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <Animated.View style={[styles.card, animatedStyle]}>
        {renderContent(isMoving)}
        {isAnswerable && <AnswerTint isKnown offsetX={offsetX} />}
        {isAnswerable && <AnswerTint isKnown={false} offsetX={offsetX} />}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  tint: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-start',
    padding: SPACING.xl,
    borderWidth: 3,
    borderRadius: RADIUS.header,
    pointerEvents: 'none',
  },
  reviewTint: { alignItems: 'flex-end' },
});
