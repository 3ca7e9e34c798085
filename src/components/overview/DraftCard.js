import { listMissingDraftItems } from "../../../domain/certificate";
import AppText from "../common/AppText";
import Card from "../common/Card";
import MissingItemChips from "./MissingItemChips";

const DraftCard = ({ caseSummary }) => {
  const items = listMissingDraftItems(caseSummary);
  // A complete draft only waits for the server, which the header already says.
  if (items.length === 0) return null;
  return (
    <Card title="Still a draft">
      <AppText color="textSecondary">The case becomes active once it has:</AppText>
      <MissingItemChips caseId={caseSummary.id} items={items} />
    </Card>
  );
};

export default DraftCard;
