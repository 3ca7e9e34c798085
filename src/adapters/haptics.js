import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

export const createHaptics = () => ({
  notifySuccess: () => notificationAsync(NotificationFeedbackType.Success),
  notifyWarning: () => notificationAsync(NotificationFeedbackType.Warning),
  notifyError: () => notificationAsync(NotificationFeedbackType.Error),
});
