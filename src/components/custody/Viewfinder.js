import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useTheme } from "react-native-paper";

import { radius, spacing } from "../../constants/theme";
import AppText from "../common/AppText";

const MAX_SIZE = 220;
const MAX_HEIGHT_RATIO = 0.25;

/** Green, and without its `hint`, once a code has been read. */
const Viewfinder = ({ hint, hasCode }) => {
  const { colors } = useTheme();
  const size = Math.min(MAX_SIZE, useWindowDimensions().height * MAX_HEIGHT_RATIO);
  const borderColor = hasCode ? colors.viewfinder : colors.onHeader;
  return (
    <View style={styles.container}>
      <View style={[styles.frame, { width: size, height: size, borderColor }]} />
      {!hasCode && (
        <View style={[styles.hint, { backgroundColor: colors.camera }]}>
          <AppText variant="label" weight="medium" color="onHeader" isCentered>
            {hint}
          </AppText>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: "center", gap: spacing.lg, padding: spacing.lg },
  frame: { borderWidth: 3, borderRadius: radius.sheet },
  hint: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, borderRadius: radius.sheet },
});

export default Viewfinder;
