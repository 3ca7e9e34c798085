import { useScrollToTop } from "@react-navigation/native";
import { useRef } from "react";

import { useNotifications } from "../../hooks/useNotifications";
import { useOpenNotification } from "../../hooks/useOpenNotification";
import { toOpenData } from "../../services/notificationAlerts";
import EmptyState from "../common/EmptyState";
import ScrollPage from "../common/ScrollPage";
import SkeletonPage from "../common/SkeletonPage";
import DayGroupedList from "../lists/DayGroupedList";
import NotificationRow from "./NotificationRow";

// By default the list holds its first row in place, which would hide an arrival above it.
const SCROLL_ANCHORING = { disabled: true };

const NotificationList = () => {
  const { notifications, loadMore } = useNotifications();
  const openNotification = useOpenNotification();
  const listRef = useRef(null);
  useScrollToTop(listRef);

  if (!notifications) return <SkeletonPage />;
  if (notifications.length === 0) {
    return (
      <ScrollPage>
        <EmptyState
          icon="bell-outline"
          title="No notifications"
          message="Mentions, tags, family messages and tasks assigned to you appear here."
        />
      </ScrollPage>
    );
  }

  const renderRow = (notification, position) => (
    <NotificationRow
      notification={notification}
      onPress={() => openNotification(toOpenData(notification))}
      {...position}
    />
  );

  return (
    <DayGroupedList
      ref={listRef}
      documents={notifications}
      renderRow={renderRow}
      onEndReached={loadMore}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
    />
  );
};

export default NotificationList;
