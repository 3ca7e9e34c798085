import { useScrollToTop } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useRef } from "react";

import { formatRelativeDay } from "../../../domain/relativeDay";
import { formatZonedTime } from "../../../domain/zonedTime";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useNotifications } from "../../hooks/useNotifications";
import { useOpenNotification } from "../../hooks/useOpenNotification";
import { useOrganisation } from "../../hooks/useOrganisation";
import { toOpenData } from "../../services/notificationAlerts";
import EmptyState from "../common/EmptyState";
import ScrollPage from "../common/ScrollPage";
import SectionLabel from "../common/SectionLabel";
import SkeletonPage from "../common/SkeletonPage";
import useListContentStyle from "../common/useListContentStyle";
import NotificationRow from "./NotificationRow";

// By default the list holds its first row in place, which would hide an arrival above it.
const SCROLL_ANCHORING = { disabled: true };

const toListItems = (notifications, now, timeZone) => {
  const days = notifications.map(({ createdAt }) => formatRelativeDay(createdAt, now, timeZone));
  return notifications.map((notification, index) => ({
    notification,
    day: days[index],
    isFirst: days[index] !== days[index - 1],
    isLast: days[index] !== days[index + 1],
  }));
};

const getItemKey = ({ notification }) => notification.id;

const NotificationList = () => {
  const { timeZone } = useOrganisation();
  const now = useCurrentTime();
  const { notifications, loadMore } = useNotifications();
  const openNotification = useOpenNotification();
  const contentStyle = useListContentStyle();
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

  const renderItem = ({ item: { notification, day, isFirst, isLast } }) => (
    <>
      {isFirst && <SectionLabel isInList>{day}</SectionLabel>}
      <NotificationRow
        notification={notification}
        timeText={formatZonedTime(notification.createdAt, timeZone)}
        isFirst={isFirst}
        isLast={isLast}
        onPress={() => openNotification(toOpenData(notification))}
      />
    </>
  );

  return (
    <FlashList
      ref={listRef}
      data={toListItems(notifications, now, timeZone)}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      onEndReached={loadMore}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={{ ...contentStyle, paddingTop: 0 }}
    />
  );
};

export default NotificationList;
