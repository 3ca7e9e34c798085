import NotificationSettingsScreen from "../../screens/notifications/NotificationSettingsScreen";
import EditTaskScreen from "../../screens/tasks/EditTaskScreen";

export const taskRoutes = {
  EditTask: () => EditTaskScreen,
  NotificationSettings: () => NotificationSettingsScreen,
};
