import { useNavigation } from "@react-navigation/native";

import ActionButton from "../common/ActionButton";
import Card from "../common/Card";
import EmptyState from "../common/EmptyState";
import FormPage from "../common/FormPage";
import HeaderBar from "../common/HeaderBar";
import useAnnouncement from "../common/useAnnouncement";
import ConnectionStrip from "../sync/ConnectionStrip";
import CaseCaption from "./CaseCaption";

/** Replaces a custody form that the case does not allow. `children` are the ways forward. */
const RefusalPage = ({ title, caseSummary, reason, advice, children }) => {
  const navigation = useNavigation();
  useAnnouncement(`${reason}. ${advice}`);
  return (
    <>
      <HeaderBar title={title} onClose={navigation.goBack} />
      <ConnectionStrip />
      <FormPage footer={<ActionButton label="Go back" onPress={navigation.goBack} />}>
        <CaseCaption caseSummary={caseSummary} />
        <Card hasRows>
          <EmptyState isCompact tone="error" icon="close-octagon" title={reason} message={advice} />
        </Card>
        {children}
      </FormPage>
    </>
  );
};

export default RefusalPage;
