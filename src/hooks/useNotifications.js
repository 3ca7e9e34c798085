import { keepPreviousData } from "@tanstack/react-query";
import { useState } from "react";

import { countUnreadNotifications, listNotifications } from "../services/notifications";
import { useLocalQuery } from "./useLocalQuery";

const PAGE_SIZE = 30;

export const useUnreadNotificationCount = () =>
  useLocalQuery({
    queryKey: ["unreadNotificationCount"],
    read: countUnreadNotifications,
    watches: { collections: ["notifications"] },
  }).data ?? 0;

/** `notifications` is undefined until SQLite has answered. */
export const useNotifications = () => {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { data: notifications } = useLocalQuery({
    queryKey: ["notifications", limit],
    read: (session) => listNotifications(session, limit),
    watches: { collections: ["notifications", "cases", "members", "organisations"] },
    // Raising `limit` keeps the rows on screen.
    placeholderData: keepPreviousData,
  });
  const loadMore = () => {
    if (notifications?.length === limit) setLimit(limit + PAGE_SIZE);
  };
  return { notifications, loadMore };
};
