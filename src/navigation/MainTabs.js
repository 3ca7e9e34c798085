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
    component: CaseListScreen,
    icon: "folder-account-outline",
    selectedIcon: "folder-account",
  },
  {
    name: "Tasks",
    component: TaskListScreen,
    icon: "check-circle-outline",
    selectedIcon: "check-circle",
  },
  { name: "Scan", component: ScanScreen, icon: "barcode-scan" },
  { name: "Notifications", component: InboxScreen, icon: "bell-outline", selectedIcon: "bell" },
  { name: "Settings", component: SettingsScreen, icon: "cog-outline", selectedIcon: "cog" },
];

const renderTabBar = (props) => <MainTabBar {...props} />;

const MainTabs = () => {
  const badgeCounts = { Notifications: useUnreadNotificationCount() };

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name, component, ...icons }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ ...icons, tabBarBadge: badgeCounts[name] }}
        />
      ))}
    </Tab.Navigator>
  );
};

export default MainTabs;
