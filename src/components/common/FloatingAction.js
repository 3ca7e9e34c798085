import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAX_COMPACT_FONT_SCALE, radius, shadows, sizes, spacing } from "../../constants/theme";
import ActionButton from "./ActionButton";
import useColumnInset from "./useColumnInset";

const FloatingAction = ({ icon = "plus", isAboveTabBar = true, ...buttonProps }) => {
  const right = useColumnInset();
  const insets = useSafeAreaInsets();
  const bottom = spacing.lg + (isAboveTabBar ? 0 : insets.bottom);
  return (
    <View style={[styles.container, { right, bottom }]}>
      <ActionButton
        icon={icon}
        maxFontScale={MAX_COMPACT_FONT_SCALE}
        style={styles.button}
        {...buttonProps}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { position: "absolute", borderRadius: radius.floating, boxShadow: shadows.floating },
  button: { minHeight: sizes.floatingAction, paddingRight: 20, borderRadius: radius.floating },
});

export default FloatingAction;
