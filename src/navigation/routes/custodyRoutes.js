import AssignTagScreen from "../../screens/custody/AssignTagScreen";
import InOurCareScreen from "../../screens/custody/InOurCareScreen";
import ReceiveRemainsScreen from "../../screens/custody/ReceiveRemainsScreen";
import RecordDispositionScreen from "../../screens/custody/RecordDispositionScreen";
import ReleaseTagScreen from "../../screens/custody/ReleaseTagScreen";
import SendToCremationScreen from "../../screens/custody/SendToCremationScreen";
import VerifyIdentityScreen from "../../screens/custody/VerifyIdentityScreen";
import VoidEntryScreen from "../../screens/custody/VoidEntryScreen";

export const custodyRoutes = {
  AssignTag: () => AssignTagScreen,
  InOurCare: () => InOurCareScreen,
  ReceiveRemains: () => ReceiveRemainsScreen,
  RecordDisposition: () => RecordDispositionScreen,
  ReleaseTag: () => ReleaseTagScreen,
  SendToCremation: () => SendToCremationScreen,
  VerifyIdentity: () => VerifyIdentityScreen,
  VoidEntry: () => VoidEntryScreen,
};
