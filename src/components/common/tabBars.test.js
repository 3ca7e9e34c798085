import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { NavigationContainer } from "@react-navigation/native";
import { fireEvent, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { renderWithTheme } from "../../../tests/support/renderWithTheme";
import MainTabBar from "./MainTabBar";
import TopTabBar from "./TopTabBar";

jest.useFakeTimers();

const Tab = createBottomTabNavigator();
const TabContent = ({ route }) => <Text>{route.name} content</Text>;

describe.each([
  ["MainTabBar", MainTabBar],
  ["TopTabBar", TopTabBar],
])("%s", (_, TabBar) => {
  beforeEach(async () => {
    await renderWithTheme(
      <NavigationContainer>
        <Tab.Navigator
          tabBar={(props) => <TabBar {...props} />}
          screenOptions={{ headerShown: false, icon: "bell" }}
        >
          <Tab.Screen name="Notes" component={TabContent} options={{ tabBarBadge: 3 }} />
          <Tab.Screen name="Tasks" component={TabContent} />
        </Tab.Navigator>
      </NavigationContainer>,
    );
  });

  test("a tap selects the tab and opens its screen", () => {
    fireEvent.press(screen.getByRole("tab", { name: "Tasks" }));

    expect(screen.getByRole("tab", { name: "Tasks" })).toBeSelected();
    expect(screen.getByText("Tasks content")).toBeOnTheScreen();
  });

  test("a tab's name includes its badge count", () => {
    expect(screen.getByRole("tab", { name: "Notes, 3 unread" })).toBeOnTheScreen();
  });
});
