import EditCaseRecordScreen from "../../screens/records/EditCaseRecordScreen";
import CorrectChangeScreen from "../../screens/sync/CorrectChangeScreen";
import SyncScreen from "../../screens/sync/SyncScreen";

export const caseRoutes = {
  EditCaseRecord: () => EditCaseRecordScreen,
  Sync: () => SyncScreen,
  CorrectChange: () => CorrectChangeScreen,
};
