import { useNavigation } from "@react-navigation/native";

import { joinDetails } from "../../../domain/joinDetails";
import { useContacts } from "../../hooks/useContacts";
import DetailRow from "../common/DetailRow";
import CallButton from "../links/CallButton";

/** The informant, or the first family contact while there is none. */
const InformantRow = ({ caseId }) => {
  const navigation = useNavigation();
  const contacts = useContacts(caseId);
  const contact = contacts?.[0];
  const role = contact && !contact.isInformant ? "Family contact" : "Informant";

  return (
    <DetailRow
      icon="account-outline"
      label={joinDetails([role, contact?.relationship])}
      value={contact?.name}
      blankText={contacts ? "Not recorded" : "Not on this phone yet"}
      onPress={() => navigation.navigate("FamilyContacts", { caseId })}
      trailing={contact?.phone ? <CallButton contact={contact} /> : null}
    />
  );
};

export default InformantRow;
