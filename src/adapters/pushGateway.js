import * as Notifications from "expo-notifications";

const CHANNEL_ID = "case-activity";

const getData = (notification) => notification.request.content.data;

/** Presents local notifications only: it requests no push token and contacts no push service. */
export const createPushGateway = () => {
  // Without a handler the system drops a notification that arrives in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    register: async () => {
      // Android 13 shows the permission prompt only once a channel exists. iOS ignores this call.
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: "Case activity",
        description: "Mentions, tags, family messages and task assignments",
        importance: Notifications.AndroidImportance.HIGH,
        lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
      });
      const { granted } = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return granted;
    },

    onMessage: (listener) => {
      const subscription = Notifications.addNotificationReceivedListener((notification) => {
        // The library also reports what present() showed, which the app already knows about.
        if (notification.request.trigger?.type === "push") listener(getData(notification));
      });
      return () => subscription.remove();
    },

    onOpen: (listener) => {
      const deliverResponse = (response) => {
        // The library stores the last tap, which the next subscriber would otherwise get again.
        Notifications.clearLastNotificationResponse();
        listener(getData(response.notification));
      };
      const subscription = Notifications.addNotificationResponseReceivedListener(deliverResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) deliverResponse(launchResponse);
      return () => subscription.remove();
    },

    present: async ({ id, title, body, data }) => {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data, sound: true },
        // A trigger with only a channel fires immediately, on iOS too.
        trigger: { channelId: CHANNEL_ID },
      });
    },

    dismissAll: () => Notifications.dismissAllNotificationsAsync(),
  };
};
