import { Gesture } from "react-native-gesture-handler";
import { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { MOTION_DURATION_MS, spacing } from "../../constants/theme";

const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 800;

const useDragToDismiss = (onDismiss) => {
  const dragDistance = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragDistance.get() }] }));

  const dragGesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate((event) => dragDistance.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onDismiss);
      }
      // The owner may keep the sheet open, for example to ask about unsaved text.
      dragDistance.set(withTiming(0, { duration: MOTION_DURATION_MS }));
    });

  return { dragGesture, dragStyle };
};

export default useDragToDismiss;
