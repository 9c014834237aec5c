import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getSwipeDirection, SWIPE_ACTIVE_OFFSET_X } from '@/components/ui/swipe';
import { TRANSITION_MS } from '@/constants/timing';
import { getName, isNameId, NAME_COUNT } from '@/content/names';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { NamePage } from './NamePage';

/** The strip at the left edge that is left to the iOS back swipe. */
const BACK_SWIPE_WIDTH = 28;
/** A finger that moves this far vertically is scrolling the page. */
const SCROLL_THRESHOLD = 10;

interface NamePagerProps {
  nameId: number;
  onChange: (nameId: number) => void;
}

/**
 * Pages lie side by side on a strip, each at `nameId * width`. The current page stays mounted from
 * name to name, so that a screen reader keeps its focus; the others exist only during a movement.
 */
export function NamePager({ nameId, onChange }: NamePagerProps): ReactElement {
  const { width } = useWindowDimensions();
  const position = useSharedValue(nameId);
  const [adjacentPageIds, setAdjacentPageIds] = useState<readonly number[]>([]);

  useAnnouncement(getName(nameId).phonetic);

  function showNeighbors(): void {
    setAdjacentPageIds([nameId - 1, nameId + 1].filter(isNameId));
  }

  function changeName(nextId: number): void {
    setAdjacentPageIds([nameId]);
    onChange(nextId);
  }

  const animateToPage = useCallback(
    (targetId: number) => {
      position.set(
        withTiming(targetId, { duration: TRANSITION_MS }, (isFinished) => {
          if (isFinished) scheduleOnRN(setAdjacentPageIds, []);
        }),
      );
    },
    [position],
  );

  useEffect(() => animateToPage(nameId), [nameId, animateToPage]);

  const panGesture = usePanGesture({
    activeOffsetX: SWIPE_ACTIVE_OFFSET_X,
    failOffsetY: [-SCROLL_THRESHOLD, SCROLL_THRESHOLD],
    testID: 'name-pager',
    hitSlop: { left: -BACK_SWIPE_WIDTH },
    onActivate: () => {
      scheduleOnRN(showNeighbors);
    },
    onUpdate: ({ translationX }) => {
      position.set(clamp(nameId - translationX / width, 1, NAME_COUNT));
    },
    onDeactivate: (event) => {
      const targetId = clamp(nameId - getSwipeDirection(event, width), 1, NAME_COUNT);
      scheduleOnRN(targetId === nameId ? animateToPage : changeName, targetId);
    },
  });

  const stripStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * width }],
  }));

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[styles.strip, { width: (NAME_COUNT + 1) * width }, stripStyle]}>
          <View style={[styles.page, { left: nameId * width, width }]}>
            <NamePage nameId={nameId} onChange={changeName} />
          </View>
          {adjacentPageIds.map((id) => (
            <View key={id} aria-hidden style={[styles.page, { left: id * width, width }]}>
              <NamePage nameId={id} onChange={changeName} />
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  strip: { flex: 1 },
  page: { position: 'absolute', top: 0, bottom: 0 },
});
