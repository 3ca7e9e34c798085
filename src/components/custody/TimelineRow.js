import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { joinDetails } from "../../../domain/joinDetails";
import { spacing } from "../../constants/theme";
import AppText from "../common/AppText";
import Avatar from "../common/Avatar";
import Pill from "../common/Pill";
import Touchable from "../common/Touchable";

const MARKER_SIZE = 32;

const VOIDED_PILL = { label: "Voided", icon: "cancel", tone: "neutral" };
const SYNC_PILLS = {
  waiting: { label: "Waiting to sync", icon: "cloud-upload-outline", tone: "neutral" },
  failed: { label: "Not synced", icon: "cloud-alert-outline", tone: "error" },
};

/** `entry` is from `buildTimeline`; `byline` says who recorded it and when. */
const TimelineRow = ({ entry, byline, isFirst, isLast, onPress }) => {
  const { colors } = useTheme();
  const { event, icon, tone, title, details, from, isOriginInTitle, isVoided } = entry;
  const detailText = joinDetails([from && !isOriginInTitle && `From ${from}`, ...details]);
  const pills = [isVoided && VOIDED_PILL, SYNC_PILLS[event.syncState]].filter(Boolean);
  const lineStyle = { backgroundColor: colors.divider };
  const Container = onPress ? Touchable : View;

  return (
    <Container onPress={onPress} style={styles.row}>
      <View style={styles.track}>
        <View style={[styles.lineAbove, !isFirst && lineStyle]} />
        <Avatar icon={icon} size={MARKER_SIZE} tone={isVoided ? "neutral" : tone} />
        <View style={[styles.lineBelow, !isLast && lineStyle]} />
      </View>
      <View style={styles.text}>
        <AppText
          weight="medium"
          color={isVoided ? "textSecondary" : "text"}
          style={isVoided && styles.voided}
        >
          {title}
        </AppText>
        {Boolean(detailText) && <AppText variant="caption">{detailText}</AppText>}
        <AppText variant="caption" color="textSecondary">
          {byline}
        </AppText>
        {pills.map((pill) => (
          <Pill key={pill.label} style={styles.pill} {...pill} />
        ))}
      </View>
    </Container>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md, paddingHorizontal: spacing.lg },
  track: { alignItems: "center" },
  lineAbove: { width: 2, height: spacing.sm },
  lineBelow: { width: 2, flex: 1 },
  text: { flex: 1, gap: 1, paddingVertical: spacing.sm },
  voided: { textDecorationLine: "line-through" },
  pill: { alignSelf: "flex-start", marginTop: spacing.xs },
});

export default TimelineRow;
