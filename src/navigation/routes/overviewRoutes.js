import HistoryScreen from "../../screens/history/HistoryScreen";
import FirstCallScreen from "../../screens/overview/FirstCallScreen";

export const overviewRoutes = { FirstCall: () => FirstCallScreen, History: () => HistoryScreen };
