import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import CaseHeader from "../components/caseDetail/CaseHeader";
import CaseNotices from "../components/caseDetail/CaseNotices";
import MissingCase from "../components/caseDetail/MissingCase";
import TopTabBar from "../components/common/TopTabBar";
import { useCase } from "../hooks/useDocuments";
import TrackingTab from "../screens/custody/TrackingTab";
import FamilyTab from "../screens/family/FamilyTab";
import NotesTab from "../screens/notes/NotesTab";
import OverviewTab from "../screens/overview/OverviewTab";
import DemographicsTab from "../screens/records/DemographicsTab";
import VitalsTab from "../screens/records/VitalsTab";
import ServiceTab from "../screens/service/ServiceTab";
import CaseTasksTab from "../screens/tasks/CaseTasksTab";

const Tab = createBottomTabNavigator();

// The names are the last segment of a notification's targetPath.
const TABS = [
  { name: "overview", title: "Overview", getComponent: () => OverviewTab },
  { name: "vitals", title: "Vitals", getComponent: () => VitalsTab },
  { name: "demographics", title: "Demographics", getComponent: () => DemographicsTab },
  { name: "service", title: "Service Details", getComponent: () => ServiceTab },
  { name: "family", title: "Family", getComponent: () => FamilyTab },
  { name: "notes", title: "Notes", getComponent: () => NotesTab },
  { name: "tasks", title: "Tasks", getComponent: () => CaseTasksTab },
  { name: "tracking", title: "Tracking", getComponent: () => TrackingTab },
];

const SCREEN_OPTIONS = { headerShown: false, tabBarPosition: "top" };

const CaseTabs = ({ route }) => {
  const { caseId } = route.params;
  const caseSummary = useCase(caseId);
  if (!caseSummary) return <MissingCase isLoading={caseSummary === undefined} />;

  const renderTabBar = (props) => (
    <>
      <TopTabBar {...props} />
      <CaseNotices caseSummary={caseSummary} />
    </>
  );

  return (
    <>
      <CaseHeader caseSummary={caseSummary} />
      <Tab.Navigator backBehavior="none" tabBar={renderTabBar} screenOptions={SCREEN_OPTIONS}>
        {TABS.map(({ name, title, getComponent }) => (
          <Tab.Screen
            key={name}
            name={name}
            getComponent={getComponent}
            initialParams={{ caseId }}
            options={{ title }}
          />
        ))}
      </Tab.Navigator>
    </>
  );
};

export default CaseTabs;
