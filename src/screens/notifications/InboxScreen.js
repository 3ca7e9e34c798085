import { StyleSheet, View } from "react-native";

import ActionButton from "../../components/common/ActionButton";
import AppText from "../../components/common/AppText";
import HeaderBar from "../../components/common/HeaderBar";
import NotificationList from "../../components/notifications/NotificationList";
import ConnectionStrip from "../../components/sync/ConnectionStrip";
import FeedLoader from "../../components/sync/FeedLoader";
import SyncIndicator from "../../components/sync/SyncIndicator";
import { MAX_COMPACT_FONT_SCALE, sizes } from "../../constants/theme";
import { useAlertPermission } from "../../hooks/useAlertPermission";
import { useUnreadNotificationCount } from "../../hooks/useNotifications";
import { useSaveAction } from "../../hooks/useSaveAction";
import { markAllNotificationsRead } from "../../services/notifications";

const InboxScreen = () => {
  const unreadCount = useUnreadNotificationCount();
  const runSave = useSaveAction();
  // The tab mounts on its first visit, when the reason for the prompt is on screen.
  useAlertPermission();

  return (
    <View style={styles.screen}>
      <HeaderBar title="Notifications" actions={<SyncIndicator />}>
        <View style={styles.summary}>
          <AppText
            color="onHeaderSecondary"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.count}
          >
            {unreadCount > 0 ? `${unreadCount} unread` : "Nothing unread"}
          </AppText>
          {unreadCount > 0 && (
            <ActionButton
              variant="overlay"
              isCompact
              icon="check-all"
              label="Mark all read"
              maxFontScale={MAX_COMPACT_FONT_SCALE}
              onPress={() => runSave(markAllNotificationsRead)}
            />
          )}
        </View>
      </HeaderBar>
      <ConnectionStrip />
      <FeedLoader collection="notifications">
        <NotificationList />
      </FeedLoader>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  summary: { minHeight: sizes.touchTarget, flexDirection: "row", alignItems: "center" },
  count: { flex: 1 },
});

export default InboxScreen;
