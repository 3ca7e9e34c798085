import { useNavigation } from "@react-navigation/native";

import { describeCare } from "../../../domain/intake";
import { getMemberName } from "../../../domain/memberName";
import { useMembers } from "../../hooks/useMembers";
import Card from "../common/Card";
import DetailRow from "../common/DetailRow";
import MenuRow from "../common/MenuRow";
import WorksheetRow from "./WorksheetRow";

/** `vitals` and `demographics` are undefined until the phone holds them. */
const CaseLinksCard = ({ caseSummary, vitals, demographics }) => {
  const navigation = useNavigation();
  const members = useMembers();
  const { id: caseId, directorId } = caseSummary;
  return (
    <Card hasRows>
      <DetailRow
        icon="account-tie-outline"
        label="Director"
        value={directorId && getMemberName(members, directorId)}
        blankText="Not assigned"
      />
      <MenuRow
        icon="phone-incoming-outline"
        label="First call and care"
        description={describeCare(caseSummary)}
        onPress={() => navigation.navigate("FirstCall", { caseId })}
      />
      {vitals && demographics && (
        <WorksheetRow caseSummary={caseSummary} vitals={vitals} demographics={demographics} />
      )}
      <MenuRow
        icon="history"
        label="History"
        description="Who changed what, and when"
        onPress={() => navigation.navigate("History", { caseId })}
      />
    </Card>
  );
};

export default CaseLinksCard;
