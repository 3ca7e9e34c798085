import { StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "../../constants/theme";
import useColumnInset from "./useColumnInset";

/** A bar at the bottom of the screen that stays above the home bar and the keyboard. */
const StickyFooter = ({ onLayout, children }) => {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const paddingHorizontal = useColumnInset();

  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View
        onLayout={onLayout}
        style={[
          styles.footer,
          {
            paddingHorizontal,
            paddingBottom: bottom + spacing.md,
            backgroundColor: colors.surface,
            borderColor: colors.divider,
          },
        ]}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
};

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingTop: spacing.md, borderTopWidth: 1 },
});

export default StickyFooter;
