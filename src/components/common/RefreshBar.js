import { StyleSheet, View } from "react-native";
import { ProgressBar } from "react-native-paper";
import { useReducedMotion } from "react-native-reanimated";

const BAR_HEIGHT = 2;

/** Overlays the top edge of the content that follows it, so that appearing shifts no layout. */
const RefreshBar = ({ isVisible = true }) => {
  const isMotionReduced = useReducedMotion();
  if (!isVisible) return null;
  return (
    <View style={styles.container}>
      <ProgressBar
        aria-label="Refreshing"
        indeterminate={!isMotionReduced}
        progress={0.5}
        style={styles.bar}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { height: BAR_HEIGHT, marginBottom: -BAR_HEIGHT, zIndex: 1 },
  bar: { height: BAR_HEIGHT, backgroundColor: "transparent", opacity: 0.6 },
});

export default RefreshBar;
