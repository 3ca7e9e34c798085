import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import MainTabBar from "../components/common/MainTabBar";
import { useUnreadNotificationCount } from "../hooks/useNotifications";
import CaseListScreen from "../screens/cases/CaseListScreen";
import ScanScreen from "../screens/custody/ScanScreen";
import InboxScreen from "../screens/notifications/InboxScreen";
import SettingsScreen from "../screens/settings/SettingsScreen";
import TaskListScreen from "../screens/tasks/TaskListScreen";

const Tab = createBottomTabNavigator();

const TABS = [
  {
    name: "Cases",
    getComponent: () => CaseListScreen,
    icon: "folder-account-outline",
    selectedIcon: "folder-account",
  },
  {
    name: "Tasks",
    getComponent: () => TaskListScreen,
    icon: "check-circle-outline",
    selectedIcon: "check-circle",
  },
  { name: "Scan", getComponent: () => ScanScreen, icon: "barcode-scan" },
  {
    name: "Notifications",
    getComponent: () => InboxScreen,
    icon: "bell-outline",
    selectedIcon: "bell",
  },
  {
    name: "Settings",
    getComponent: () => SettingsScreen,
    icon: "cog-outline",
    selectedIcon: "cog",
  },
];

const renderTabBar = (props) => <MainTabBar {...props} />;

const MainTabs = () => {
  const badgeCounts = { Notifications: useUnreadNotificationCount() };

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name, getComponent, ...icons }) => (
        <Tab.Screen
          key={name}
          name={name}
          getComponent={getComponent}
          options={{ ...icons, tabBarBadge: badgeCounts[name] }}
        />
      ))}
    </Tab.Navigator>
  );
};

export default MainTabs;
