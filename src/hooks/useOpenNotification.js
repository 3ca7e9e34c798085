import { createContext, useContext } from "react";

export const OpenNotificationContext = createContext(null);

/** Returns `openNotification(data)`; see `toOpenData` in services/notificationAlerts.js. */
export const useOpenNotification = () => useContext(OpenNotificationContext);
