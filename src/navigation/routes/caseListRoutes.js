import FamiliesWaitingScreen from "../../screens/cases/FamiliesWaitingScreen";
import ServicesTodayScreen from "../../screens/cases/ServicesTodayScreen";

export const caseListRoutes = {
  FamiliesWaiting: FamiliesWaitingScreen,
  ServicesToday: ServicesTodayScreen,
};
