import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { MAX_COMPACT_FONT_SCALE, radius, spacing } from "../../constants/theme";
import {
  useCasesAwaitingReply,
  useCasesWithServiceToday,
  useOverdueTaskCount,
} from "../../hooks/useToday";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";

const TodayCount = ({ count = 0, singular, plural, color = "text", onPress }) => {
  const label = count === 1 ? singular : plural;
  return (
    <Touchable aria-label={`${count} ${label}`} onPress={onPress} style={styles.count}>
      <AppText
        variant="heading"
        color={count > 0 ? color : "textSecondary"}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {count}
      </AppText>
      <AppText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const TodayStrip = () => {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const divider = <View style={[styles.divider, { backgroundColor: colors.divider }]} />;
  return (
    <View
      style={[styles.strip, { backgroundColor: colors.surface, borderColor: colors.cardBorder }]}
    >
      <TodayCount
        count={useCasesWithServiceToday()?.length}
        singular="Service today"
        plural="Services today"
        onPress={() => navigation.navigate("ServicesToday")}
      />
      {divider}
      <TodayCount
        count={useOverdueTaskCount()}
        singular="Task overdue"
        plural="Tasks overdue"
        color="error"
        onPress={() => navigation.navigate("Tasks", { segment: "mine" })}
      />
      {divider}
      <TodayCount
        count={useCasesAwaitingReply()?.length}
        singular="Family waiting"
        plural="Families waiting"
        onPress={() => navigation.navigate("FamiliesWaiting")}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  strip: { flexDirection: "row", borderRadius: radius.card, borderWidth: 1, overflow: "hidden" },
  count: {
    flexGrow: 1,
    flexShrink: 1,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: 10,
  },
  divider: { width: 1, marginVertical: 10 },
});

export default TodayStrip;
