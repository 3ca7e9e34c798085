import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import Icon from "./Icon";

const GRADIENT_POINTS = {
  left: { start: { x: 1, y: 0 }, end: { x: 0.5, y: 0 } },
  right: { start: { x: 0, y: 0 }, end: { x: 0.5, y: 0 } },
};

/** Marks the `edge`, "left" or "right", beyond which a horizontal bar has more to scroll to. */
const OverflowHint = ({ edge }) => {
  const { colors } = useTheme();
  // "transparent" is black, which would turn the middle of the gradient grey.
  const transparentSurface = `${colors.surface}00`;

  return (
    <LinearGradient
      colors={[transparentSurface, colors.surface]}
      style={[styles.hint, styles[edge]]}
      {...GRADIENT_POINTS[edge]}
    >
      <Icon name={`chevron-${edge}`} size={16} />
    </LinearGradient>
  );
};

const styles = StyleSheet.create({
  hint: {
    position: "absolute",
    top: 0,
    bottom: 0,
    width: 32,
    justifyContent: "center",
    pointerEvents: "none",
  },
  left: { left: 0, alignItems: "flex-start" },
  right: { right: 0, alignItems: "flex-end" },
});

export default OverflowHint;
