import { useNavigation } from "@react-navigation/native";

import ActionButton from "../common/ActionButton";
import FormPage from "../common/FormPage";
import HeaderBar from "../common/HeaderBar";
import ConnectionStrip from "../sync/ConnectionStrip";
import CaseCaption from "./CaseCaption";
import Verdict from "./Verdict";

/** Replaces a custody form that the case does not allow. `verdict` holds the props of Verdict. */
const RefusalPage = ({ title, caseSummary, verdict, children }) => {
  const navigation = useNavigation();
  return (
    <>
      <HeaderBar title={title} onClose={navigation.goBack} />
      <ConnectionStrip />
      <FormPage footer={<ActionButton label="Go back" onPress={navigation.goBack} />}>
        <CaseCaption caseSummary={caseSummary} />
        <Verdict {...verdict} />
        {children}
      </FormPage>
    </>
  );
};

export default RefusalPage;
