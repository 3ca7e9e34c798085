import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { joinDetails } from "../../../domain/joinDetails";
import { getNotificationKind } from "../../../domain/notificationKinds";
import { formatZonedTime } from "../../../domain/zonedTime";
import { radius, spacing } from "../../constants/theme";
import { useOrganisation } from "../../hooks/useOrganisation";
import AppText from "../common/AppText";
import Avatar from "../common/Avatar";
import GroupedRow from "../common/GroupedRow";
import Pill from "../common/Pill";
import { useIsRowStacked } from "../lists/useIsRowStacked";

const NotificationRow = ({ notification, isFirst, isLast, onPress }) => {
  const { colors } = useTheme();
  const organisation = useOrganisation();
  const hasAvatar = !useIsRowStacked();
  const { kind, read, senderName, caseName, excerpt, orgId, orgName } = notification;
  const { icon, actionText } = getNotificationKind(kind);
  const otherOrgName = orgId === organisation.id ? null : orgName;
  const caption = joinDetails([
    caseName,
    formatZonedTime(notification.createdAt, organisation.timeZone),
  ]);
  const label = [!read && "Unread", `${senderName} ${actionText}`, excerpt, caption, otherOrgName]
    .filter(Boolean)
    .join(". ");

  return (
    <GroupedRow
      isFirst={isFirst}
      isLast={isLast}
      label={label}
      onPress={onPress}
      style={styles.row}
    >
      {hasAvatar && <Avatar icon={icon} tone={read ? "neutral" : "primary"} />}
      <View style={styles.text}>
        <AppText>
          <AppText weight={read ? "medium" : "semibold"}>{senderName}</AppText> {actionText}
        </AppText>
        {Boolean(excerpt) && (
          <AppText
            variant="label"
            weight="regular"
            color={read ? "textSecondary" : "text"}
            numberOfLines={2}
          >
            {excerpt}
          </AppText>
        )}
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
        {otherOrgName && <Pill label={otherOrgName} icon="domain" style={styles.organisation} />}
      </View>
      <View style={[styles.unreadMark, !read && { backgroundColor: colors.primary }]} />
    </GroupedRow>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: "flex-start" },
  text: { flex: 1, gap: 2 },
  organisation: { alignSelf: "flex-start", marginTop: spacing.xs },
  unreadMark: { width: 10, height: 10, marginTop: 6, borderRadius: radius.full },
});

export default NotificationRow;
