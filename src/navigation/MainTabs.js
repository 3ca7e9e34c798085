import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import MainTabBar from "../components/common/MainTabBar";
import { useUnreadNotificationCount } from "../hooks/useNotifications";
import CaseListScreen from "../screens/cases/CaseListScreen";
import ScanScreen from "../screens/custody/ScanScreen";
import InboxScreen from "../screens/notifications/InboxScreen";
import SettingsScreen from "../screens/settings/SettingsScreen";
import TaskListScreen from "../screens/tasks/TaskListScreen";

const Tab = createBottomTabNavigator();

const renderTabBar = (props) => <MainTabBar {...props} />;

const MainTabs = () => {
  const unreadCount = useUnreadNotificationCount();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen
        name="Cases"
        component={CaseListScreen}
        options={{ title: "Cases", icon: "folder-account-outline", selectedIcon: "folder-account" }}
      />
      <Tab.Screen
        name="Tasks"
        component={TaskListScreen}
        options={{ title: "Tasks", icon: "check-circle-outline", selectedIcon: "check-circle" }}
      />
      <Tab.Screen
        name="Scan"
        component={ScanScreen}
        options={{ title: "Scan", icon: "barcode-scan", selectedIcon: "barcode-scan" }}
      />
      <Tab.Screen
        name="Notifications"
        component={InboxScreen}
        options={{
          title: "Notifications",
          icon: "bell-outline",
          selectedIcon: "bell",
          tabBarBadge: unreadCount,
        }}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ title: "Settings", icon: "cog-outline", selectedIcon: "cog" }}
      />
    </Tab.Navigator>
  );
};

export default MainTabs;
