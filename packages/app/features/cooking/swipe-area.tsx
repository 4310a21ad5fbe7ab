import type { ReactElement, ReactNode } from "react";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const SWIPE_DISTANCE = 60;

type Props = {
  onSwipe: (steps: 1 | -1) => void;
  onResize: (height: number) => void;
  children: ReactNode;
};

export function SwipeArea({ onSwipe, onResize, children }: Props): ReactElement {
  const offset = useSharedValue(0);
  const followFinger = useAnimatedStyle(() => ({ transform: [{ translateX: offset.value }] }));

  const pan = usePanGesture({
    testID: "step-swipe",
    // A mostly vertical drag is left to the scroll view.
    activeOffsetX: [-20, 20],
    failOffsetY: [-20, 20],
    onUpdate: ({ translationX }) => {
      offset.value = translationX / 2;
    },
    onDeactivate: ({ translationX, canceled }) => {
      if (!canceled && Math.abs(translationX) >= SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
        // The new step comes in from the other side.
        offset.value = -offset.value;
      }
      offset.value = withTiming(0, { duration: 200 });
    },
  });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View
        style={[{ flex: 1 }, followFinger]}
        onLayout={({ nativeEvent }) => onResize(nativeEvent.layout.height)}
      >
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
