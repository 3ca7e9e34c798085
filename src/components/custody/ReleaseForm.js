import { releaseRecord } from "../../../domain/custody/records";
import { describeTag, formatTagCode, getTagIcon, isOnBody } from "../../../domain/custody/tags";
import { useCaseDetailState } from "../../hooks/useCaseDetailState";
import { useCaseDocuments } from "../../hooks/useDocuments";
import { releaseTag } from "../../services/scanEvents";
import DetailRow from "../common/DetailRow";
import RecordFields from "../form/RecordFields";
import CaseCaption from "./CaseCaption";
import EntryFormPage from "./EntryFormPage";
import useEntryForm from "./useEntryForm";

const FIELD_NAMES = ["recipientName", "recipientRelationship", "note"];

const ReleaseForm = ({ caseSummary, tag }) => {
  const { caseId, code } = tag;
  const contacts = useCaseDocuments(caseId, "family");
  // The contacts of a closed case are not prefetched.
  useCaseDetailState(caseId, "family");
  const form = useEntryForm({
    record: releaseRecord,
    caseSummary,
    values: { code },
    draftKey: `releaseTag/${caseId}/${code}`,
    saveEntry: releaseTag,
    getConfirmation: ({ recipientName }) =>
      isOnBody(tag)
        ? `Released to ${recipientName}`
        : `${describeTag(tag)} released to ${recipientName}`,
  });

  return (
    <EntryFormPage title="Release" form={form} saveLabel="Record release">
      <CaseCaption caseSummary={caseSummary}>
        <DetailRow
          icon={getTagIcon(tag)}
          label={`Tag ${formatTagCode(code)}`}
          value={describeTag(tag)}
        />
      </CaseCaption>
      <RecordFields form={form} hasTitles={false} fieldNames={FIELD_NAMES} people={contacts} />
    </EntryFormPage>
  );
};

export default ReleaseForm;
