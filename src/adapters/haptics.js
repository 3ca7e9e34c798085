import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";

export const createHaptics = () => ({
  notifySuccess: () => notificationAsync(NotificationFeedbackType.Success),
  notifyWarning: () => notificationAsync(NotificationFeedbackType.Warning),
  notifyError: () => notificationAsync(NotificationFeedbackType.Error),
  notifySelection: () => selectionAsync(),
});
