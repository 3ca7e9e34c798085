import { releaseRecord } from "../../../domain/custody/records";
import { describeTag, formatTagCode, getTagIcon } from "../../../domain/custody/tags";
import DetailRow from "../../components/common/DetailRow";
import CaseCaption from "../../components/custody/CaseCaption";
import EntryFormPage from "../../components/custody/EntryFormPage";
import useEntryForm from "../../components/custody/useEntryForm";
import RecordFields from "../../components/form/RecordFields";
import { useCaseDetailState } from "../../hooks/useCaseDetailState";
import { useCase, useCaseDocuments } from "../../hooks/useDocuments";
import { useCaseTags } from "../../hooks/useTags";
import { releaseTag } from "../../services/scanEvents";

const FIELD_NAMES = ["recipientName", "recipientRelationship", "note"];

const ReleaseTagScreen = ({ route }) => {
  const { caseId, code } = route.params;
  const caseSummary = useCase(caseId);
  const tag = useCaseTags(caseId)?.find((caseTag) => caseTag.code === code);
  const contacts = useCaseDocuments(caseId, "family");
  // The contacts of a closed case are not prefetched.
  useCaseDetailState(caseId, "family");
  const form = useEntryForm({
    record: releaseRecord,
    caseSummary,
    values: { code },
    draftKey: `releaseTag/${caseId}/${code}`,
    saveEntry: releaseTag,
    getConfirmation: ({ recipientName }) => `Released to ${recipientName}`,
  });

  if (!caseSummary) return null;
  return (
    <EntryFormPage title="Release" form={form} saveLabel="Record release">
      <CaseCaption caseSummary={caseSummary}>
        {tag && (
          <DetailRow
            icon={getTagIcon(tag)}
            label={`Tag ${formatTagCode(code)}`}
            value={describeTag(tag)}
          />
        )}
      </CaseCaption>
      <RecordFields form={form} hasTitles={false} fieldNames={FIELD_NAMES} people={contacts} />
    </EntryFormPage>
  );
};

export default ReleaseTagScreen;
