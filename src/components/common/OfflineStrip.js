import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { MAX_COMPACT_FONT_SCALE, spacing } from "../../constants/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import useColumnInset from "./useColumnInset";

const OfflineStrip = ({ message = "Offline. Changes are saved on this phone." }) => {
  const { colors } = useTheme();
  const paddingHorizontal = useColumnInset();
  return (
    <View
      role="status"
      style={[styles.strip, { paddingHorizontal, backgroundColor: colors.neutralContainer }]}
    >
      <Icon name="cloud-off-outline" size={18} color="neutral" />
      <AppText
        variant="caption"
        color="neutral"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    // Separates it from a notice of the same colour.
    marginBottom: 1,
    paddingVertical: spacing.sm,
  },
  message: { flex: 1 },
});

export default OfflineStrip;
