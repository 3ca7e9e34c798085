import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useTheme } from "react-native-paper";

import { MAX_COMPACT_FONT_SCALE, radius, spacing } from "../../constants/theme";
import AppText from "../common/AppText";
import Icon from "../common/Icon";

const MAX_FRAME_SIZE = 240;
const MAX_HEIGHT_RATIO = 0.28;
// Small enough to stay clear of the result sheet.
const READ_FRAME_SIZE = 120;

/** Once a code has been read, the frame closes in and turns green. */
const Viewfinder = ({ hint, hasCode }) => {
  const { colors } = useTheme();
  const size = Math.min(MAX_FRAME_SIZE, useWindowDimensions().height * MAX_HEIGHT_RATIO);

  if (hasCode) {
    return (
      <View style={styles.container}>
        <View style={[styles.frame, styles.readFrame, { borderColor: colors.viewfinder }]}>
          <Icon name="qrcode" size={72} color="viewfinder" />
        </View>
      </View>
    );
  }
  return (
    <View style={[styles.container, styles.centered]}>
      <View style={[styles.frame, { width: size, height: size, borderColor: colors.onHeader }]} />
      <View style={[styles.hint, { backgroundColor: colors.camera }]}>
        <AppText
          variant="label"
          weight="medium"
          color="onHeader"
          isCentered
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {hint}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: "center",
    gap: spacing.lg,
    padding: spacing.lg,
    overflow: "hidden",
  },
  centered: { justifyContent: "center" },
  frame: {
    // A conflict banner can leave less than the full height.
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 3,
    borderRadius: radius.sheet,
  },
  readFrame: { width: READ_FRAME_SIZE, height: READ_FRAME_SIZE },
  hint: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, borderRadius: radius.sheet },
});

export default Viewfinder;
