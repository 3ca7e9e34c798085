import { StyleSheet } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { MOTION_DURATION_MS } from "../../constants/theme";
import ToastCard from "./ToastCard";
import { useToastLayout } from "./ToastLayoutProvider";

// Clears the main tab bar, the floating action and a form's footer.
const BOTTOM_BAR_CLEARANCE = 132;

const SLIDE_ANIMATION = { type: "timing", duration: MOTION_DURATION_MS };
const NO_ANIMATION = { type: "timing", duration: 0 };

// The library keeps a hidden toast mounted off screen, where a screen reader would still find it.
const TOAST_CONFIG = {
  notice: ({ isVisible, hide, props }) => isVisible && <ToastCard {...props} onHide={hide} />,
};

const ToastHost = () => {
  const insets = useSafeAreaInsets();
  const { hasOpenSheet, toastHeight } = useToastLayout();
  const isMotionReduced = useReducedMotion();
  // The library fixes a toast's position when it is shown, so the container's lower edge moves.
  const lowerEdge = hasOpenSheet
    ? { height: insets.top + toastHeight }
    : { bottom: insets.bottom + BOTTOM_BAR_CLEARANCE };

  // The library's own keyboard avoidance works on iOS only.
  return (
    <KeyboardStickyView
      testID="toast-container"
      enabled={!hasOpenSheet}
      offset={{ opened: insets.bottom }}
      pointerEvents="box-none"
      style={[styles.container, lowerEdge]}
    >
      <Toast
        config={TOAST_CONFIG}
        // Until the first toast, the default type would be mounted, invisible but taking touches.
        type="notice"
        position="bottom"
        bottomOffset={0}
        avoidKeyboard={false}
        animationConfig={isMotionReduced ? NO_ANIMATION : SLIDE_ANIMATION}
      />
    </KeyboardStickyView>
  );
};

const styles = StyleSheet.create({
  container: { position: "absolute", top: 0, left: 0, right: 0 },
});

export default ToastHost;
