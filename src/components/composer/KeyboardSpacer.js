import { useReanimatedKeyboardAnimation } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Takes the space that a StickyFooter below it rises into, so the content above stays visible. */
const KeyboardSpacer = () => {
  const { bottom } = useSafeAreaInsets();
  // `height` is a translation: negative while the keyboard is open.
  const { height, progress } = useReanimatedKeyboardAnimation();
  const style = useAnimatedStyle(() => ({
    height: Math.max(0, -height.value - bottom * progress.value),
  }));
  return <Animated.View style={style} />;
};

export default KeyboardSpacer;
