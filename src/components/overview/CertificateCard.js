import { isCaseClosed } from "../../../domain/caseStatus";
import { getCertificateProgress } from "../../../domain/certificate";
import { useIsOnline } from "../../hooks/useConnection";
import { useOrganisation } from "../../hooks/useOrganisation";
import AppText from "../common/AppText";
import Card from "../common/Card";
import ProgressMeter from "../common/ProgressMeter";
import SkeletonRows from "../common/SkeletonRows";
import MissingItemChips from "./MissingItemChips";

const UnloadedCard = () =>
  useIsOnline() ? (
    <SkeletonRows rowCount={1} hasAvatar={false} />
  ) : (
    <Card title="Certificate">
      <AppText color="textSecondary">This will appear when there is a connection.</AppText>
    </Card>
  );

const MissingItems = ({ caseSummary, items }) => {
  if (items.length === 0) return <AppText color="textSecondary">Every item is answered.</AppText>;
  if (!isCaseClosed(caseSummary)) return <MissingItemChips caseId={caseSummary.id} items={items} />;
  return (
    <AppText variant="caption" color="textSecondary">
      Not recorded: {items.map(({ label }) => label).join(", ")}
    </AppText>
  );
};

/** `vitals` and `demographics` are undefined until the phone holds them. */
const CertificateCard = ({ caseSummary, vitals, demographics, isPreNeed }) => {
  const { country } = useOrganisation();
  if (!vitals || !demographics) return <UnloadedCard />;

  const { answeredCount, totalCount, summary, missingItems } = getCertificateProgress(
    { vitals, demographics },
    { country, isPreNeed },
  );
  return (
    <Card
      title="Certificate"
      trailing={
        <AppText variant="caption" color="textSecondary">
          {summary}
        </AppText>
      }
    >
      <ProgressMeter
        value={answeredCount}
        total={totalCount}
        label={`Certificate ${summary}`}
        color={missingItems.length === 0 ? "success" : "primary"}
      />
      <MissingItems caseSummary={caseSummary} items={missingItems} />
    </Card>
  );
};

export default CertificateCard;
