import { createListenerSet } from "./listenerSet.js";

export const createFakePushGateway = () => {
  const messageListeners = createListenerSet();
  const openListeners = createListenerSet();
  const presentedNotifications = [];
  let isPermissionGranted = true;
  let launchData = null;

  return {
    register: async () => isPermissionGranted,
    onMessage: messageListeners.subscribe,
    onOpen: (listener) => {
      const unsubscribe = openListeners.subscribe(listener);
      const data = launchData;
      launchData = null;
      if (data) listener(data);
      return unsubscribe;
    },
    present: async (notification) => {
      presentedNotifications.push(notification);
    },
    dismissAll: async () => {
      presentedNotifications.length = 0;
    },

    presentedNotifications,
    setPermissionGranted: (isGranted) => {
      isPermissionGranted = isGranted;
    },
    emitMessage: messageListeners.emit,
    /** Without a listener this simulates the tap that launches the app: the next listener gets it. */
    emitOpen: (data) => {
      if (openListeners.getCount() === 0) launchData = data;
      openListeners.emit(data);
    },
  };
};
