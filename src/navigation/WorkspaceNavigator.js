import { NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import { useReducedMotion } from "react-native-reanimated";

import SheetHost from "../components/common/SheetHost";
import SyncNotices from "../components/sync/SyncNotices";
import { getNavigationTheme } from "../constants/theme";
import { useOrganisation } from "../hooks/useOrganisation";
import CaseTabs from "./CaseTabs";
import MainTabs from "./MainTabs";
import NotificationRouter from "./NotificationRouter";
import { accountRoutes } from "./routes/accountRoutes";
import { caseListRoutes } from "./routes/caseListRoutes";
import { caseRoutes } from "./routes/caseRoutes";
import { custodyRoutes } from "./routes/custodyRoutes";
import { familyRoutes } from "./routes/familyRoutes";
import { noteRoutes } from "./routes/noteRoutes";
import { overviewRoutes } from "./routes/overviewRoutes";
import { taskRoutes } from "./routes/taskRoutes";

const Stack = createStackNavigator();

// Each value returns its screen, so that the screen's modules load when it is first opened.
const ROUTES = {
  ...accountRoutes,
  ...caseListRoutes,
  ...caseRoutes,
  ...custodyRoutes,
  ...familyRoutes,
  ...noteRoutes,
  ...overviewRoutes,
  ...taskRoutes,
};

// Without an id, navigating to the focused route replaces its params and keeps its state, so one
// case's unsaved input would pass to another.
const getCaseId = ({ params }) => params.caseId;
const getParamsId = ({ params }) => JSON.stringify(params);

/** Everything that a signed-in user sees inside one organisation. */
const WorkspaceNavigator = () => {
  const theme = useTheme();
  const organisation = useOrganisation();
  const isMotionReduced = useReducedMotion();
  const screenOptions = {
    ...(isMotionReduced && { animation: "none" }),
    headerShown: false,
    cardStyle: styles.card,
  };

  return (
    <NotificationRouter>
      {(containerProps, tap) => (
        <NavigationContainer
          key={organisation.id}
          theme={getNavigationTheme(theme)}
          {...containerProps}
        >
          <SheetHost dismissalKey={tap}>
            <Stack.Navigator screenOptions={screenOptions}>
              <Stack.Screen name="Main" component={MainTabs} />
              <Stack.Screen name="Case" getComponent={() => CaseTabs} getId={getCaseId} />
              {Object.entries(ROUTES).map(([name, getComponent]) => (
                <Stack.Screen
                  key={name}
                  name={name}
                  getComponent={getComponent}
                  getId={getParamsId}
                />
              ))}
            </Stack.Navigator>
            <SyncNotices />
          </SheetHost>
        </NavigationContainer>
      )}
    </NotificationRouter>
  );
};

const styles = StyleSheet.create({ card: { flex: 1 } });

export default WorkspaceNavigator;
