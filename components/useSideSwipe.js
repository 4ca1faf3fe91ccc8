import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';

const SIDEWAYS_START = 20;
const VERTICAL_LIMIT = 12;
const SWIPE_DISTANCE = 70;
// The left edge belongs to the system's own way back.
const BACK_EDGE = 30;

/** A sideways swipe that a vertical scroll cancels. `onSwipe` gets 1 for leftwards and -1 for rightwards. */
export const useSideSwipe = (onSwipe, onDrag) =>
  useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .hitSlop({ left: -BACK_EDGE })
        .activeOffsetX([-SIDEWAYS_START, SIDEWAYS_START])
        .failOffsetY([-VERTICAL_LIMIT, VERTICAL_LIMIT])
        .onUpdate(({ translationX }) => onDrag?.(translationX))
        .onEnd(({ translationX, translationY }, isFinished) => {
          onDrag?.(0);
          const isSwipe = Math.abs(translationX) > Math.max(SWIPE_DISTANCE, 2 * Math.abs(translationY));
          if (isFinished && isSwipe) onSwipe(-Math.sign(translationX));
        }),
    [onSwipe, onDrag],
  );
