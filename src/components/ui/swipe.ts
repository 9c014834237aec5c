const DISTANCE_RATIO = 0.25;
/** How long a released finger's velocity keeps counting toward the distance. */
const PROJECTION_SECONDS = 0.15;

/** Leaves taps to the views inside a gesture. */
export const SWIPE_ACTIVE_OFFSET_X: [number, number] = [-12, 12];

interface PanEndEvent {
  translationX: number;
  velocityX: number;
  canceled: boolean;
}

/** 1 for a swipe to the right, -1 to the left, and 0 for one that was too short or taken back. */
export function getSwipeDirection(event: PanEndEvent, width: number): number {
  'worklet';
  const direction = Math.sign(event.translationX);
  const projectedX = event.translationX + event.velocityX * PROJECTION_SECONDS;
  return !event.canceled && projectedX * direction > width * DISTANCE_RATIO ? direction : 0;
}
