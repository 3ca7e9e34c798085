import { serviceRecord } from "../../../domain/service";
import CaseDetailLoader from "../../components/caseDetail/CaseDetailLoader";
import CaseFormFrame from "../../components/caseDetail/CaseFormFrame";
import RecordFields from "../../components/form/RecordFields";
import RecordFormPage from "../../components/form/RecordFormPage";
import { useCloseScreen } from "../../components/form/useCloseScreen";
import { MENTION_INPUTS } from "../../components/mentions/mentionInputs";
import { useCaseRecord } from "../../hooks/useDocuments";
import { useOrganisation } from "../../hooks/useOrganisation";
import { useRecordContext } from "../../hooks/useRecordContext";
import { useRecordForm } from "../../hooks/useRecordForm";
import { useSession } from "../../hooks/useSession";
import { saveCaseRecord } from "../../services/caseRecords";

const ServiceForm = ({ caseId, service, focusField, onSaved }) => {
  const session = useSession();
  const orgId = useOrganisation().id;
  const form = useRecordForm({
    record: serviceRecord,
    values: service,
    draftKey: `service/${caseId}`,
    context: useRecordContext(),
    onSave: async ({ changedFields, baseValues }) => {
      const edit = { orgId, caseId, collection: "service", changedFields, baseValues };
      await saveCaseRecord(session, edit);
      onSaved();
    },
  });

  return (
    <RecordFormPage form={form} focusField={focusField}>
      <RecordFields form={form} hasTitles={false} renderInputs={MENTION_INPUTS} />
    </RecordFormPage>
  );
};

const EditServiceScreen = ({ route }) => {
  const { caseId, field } = route.params;
  const closeScreen = useCloseScreen();
  const service = useCaseRecord(caseId, "service");
  return (
    <CaseFormFrame caseId={caseId} title="Edit service details">
      <CaseDetailLoader caseId={caseId} collection="service">
        {service !== undefined && (
          <ServiceForm caseId={caseId} service={service} focusField={field} onSaved={closeScreen} />
        )}
      </CaseDetailLoader>
    </CaseFormFrame>
  );
};

export default EditServiceScreen;
