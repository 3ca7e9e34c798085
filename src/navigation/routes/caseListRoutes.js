import FamiliesWaitingScreen from "../../screens/cases/FamiliesWaitingScreen";
import NewCaseScreen from "../../screens/cases/NewCaseScreen";
import ServicesTodayScreen from "../../screens/cases/ServicesTodayScreen";

export const caseListRoutes = {
  FamiliesWaiting: () => FamiliesWaitingScreen,
  NewCase: () => NewCaseScreen,
  ServicesToday: () => ServicesTodayScreen,
};
