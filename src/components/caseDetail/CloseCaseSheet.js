import { describeTag, formatTagCode, getTagIcon } from "../../../domain/custody/tags";
import { joinDetails } from "../../../domain/joinDetails";
import { formatPersonName } from "../../../domain/personName";
import { useLocalQuery } from "../../hooks/useLocalQuery";
import { listTagsInCare } from "../../services/tags";
import AlertBanner from "../common/AlertBanner";
import Card from "../common/Card";
import ConfirmSheet from "../common/ConfirmSheet";
import DetailRow from "../common/DetailRow";

const CloseCaseSheet = ({ caseSummary, onClose, onConfirm }) => {
  const caseId = caseSummary.id;
  const { data: tags } = useLocalQuery({
    queryKey: ["tagsInCare", caseId],
    read: (session) => listTagsInCare(session, caseId),
    watches: { collections: ["tags"], caseId },
  });
  if (!tags) return null;

  const hasTagsInCare = tags.length > 0;
  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title="Close this case?"
      message={`${formatPersonName(caseSummary)}’s case becomes read-only. Only the office system can reopen it.`}
      confirmLabel={hasTagsInCare ? "Close anyway" : "Close case"}
      isDestructive={hasTagsInCare}
      onConfirm={onConfirm}
    >
      {hasTagsInCare && (
        <>
          <AlertBanner
            tone="warning"
            title="Still in our care"
            message="These have not been released."
          />
          <Card hasRows>
            {tags.map((tag) => (
              <DetailRow
                key={tag.id}
                icon={getTagIcon(tag)}
                label={joinDetails([describeTag(tag), formatTagCode(tag.code)])}
                value={tag.lastLocation}
              />
            ))}
          </Card>
        </>
      )}
    </ConfirmSheet>
  );
};

export default CloseCaseSheet;
