import { formatLifeYears } from "../../../domain/age";
import { formatCaseReference } from "../../../domain/custody/caseText";
import { joinDetails } from "../../../domain/joinDetails";
import { formatPersonName } from "../../../domain/personName";
import Card from "../common/Card";
import DetailRow from "../common/DetailRow";

/** Names the person whom a custody form concerns. `children` are further rows. */
const CaseCaption = ({ caseSummary, children }) => (
  <Card hasRows>
    <DetailRow
      icon="folder-account-outline"
      label={joinDetails([
        formatCaseReference(caseSummary),
        formatLifeYears(caseSummary.dob, caseSummary.dod),
      ])}
      value={formatPersonName(caseSummary)}
    />
    {children}
  </Card>
);

export default CaseCaption;
