import { isCaseClosed } from "../../../domain/caseStatus";
import { EDITABLE_RECORDS } from "../../../domain/editableRecords";
import { useCaseSuggestions } from "../../hooks/useCaseSuggestions";
import { useCase, useCaseRecord } from "../../hooks/useDocuments";
import { useRecordContext } from "../../hooks/useRecordContext";
import { useRecordForm } from "../../hooks/useRecordForm";
import { useSession } from "../../hooks/useSession";
import { saveCaseRecord } from "../../services/caseRecords";
import RecordFields from "../form/RecordFields";
import RecordFormPage from "../form/RecordFormPage";
import ClosedCaseNotice from "./ClosedCaseNotice";

const LoadedForm = ({ caseSummary, collection, values, focusField, onSaved }) => {
  const { id: caseId, orgId } = caseSummary;
  const session = useSession();
  const { people, addresses } = useCaseSuggestions(caseId, collection);
  const form = useRecordForm({
    record: EDITABLE_RECORDS[collection].record,
    values,
    draftKey: `${collection}/${caseId}`,
    context: useRecordContext(),
    onSave: async ({ changedFields, baseValues }) => {
      await saveCaseRecord(session, { orgId, caseId, collection, changedFields, baseValues });
      onSaved();
    },
  });

  return (
    <>
      {isCaseClosed(caseSummary) && <ClosedCaseNotice />}
      <RecordFormPage form={form} focusField={focusField}>
        <RecordFields form={form} people={people} addresses={addresses} />
      </RecordFormPage>
    </>
  );
};

const CaseRecordForm = ({ caseId, collection, ...formProps }) => {
  const caseSummary = useCase(caseId);
  const values = useCaseRecord(caseId, collection);
  if (!caseSummary || values === undefined) return null;
  return (
    <LoadedForm caseSummary={caseSummary} collection={collection} values={values} {...formProps} />
  );
};

export default CaseRecordForm;
