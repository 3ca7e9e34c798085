import EditCaseRecordScreen from "../../screens/records/EditCaseRecordScreen";
import SyncScreen from "../../screens/sync/SyncScreen";

export const caseRoutes = {
  EditCaseRecord: () => EditCaseRecordScreen,
  Sync: () => SyncScreen,
};
