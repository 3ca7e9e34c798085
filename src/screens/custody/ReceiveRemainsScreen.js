import { remainsRecord } from "../../../domain/custody/records";
import CaseCaption from "../../components/custody/CaseCaption";
import EntryFormPage from "../../components/custody/EntryFormPage";
import LocationField from "../../components/custody/LocationField";
import TagCodeField from "../../components/custody/TagCodeField";
import useCodeScan from "../../components/custody/useCodeScan";
import useEntryForm from "../../components/custody/useEntryForm";
import RecordFields from "../../components/form/RecordFields";
import { useCase } from "../../hooks/useDocuments";
import { useOrganisation } from "../../hooks/useOrganisation";
import { receiveRemains } from "../../services/scanEvents";

const FIELD_NAMES = ["code", "discNumber", "container", "location"];

const ReceiveRemainsScreen = ({ route }) => {
  const { caseId } = route.params;
  const { locations } = useOrganisation();
  const caseSummary = useCase(caseId);
  const form = useEntryForm({
    record: remainsRecord,
    caseSummary,
    draftKey: `receiveRemains/${caseId}`,
    saveEntry: receiveRemains,
    getConfirmation: () => "Cremated remains received",
  });
  const { scanStep, startScan } = useCodeScan(form, "Scan the new tag for the container");

  if (!caseSummary) return null;
  if (scanStep) return scanStep;
  return (
    <EntryFormPage title="Cremated remains" form={form} saveLabel="Receive remains">
      <CaseCaption caseSummary={caseSummary} />
      <RecordFields
        form={form}
        hasTitles={false}
        fieldNames={FIELD_NAMES}
        renderInputs={{
          code: (props) => <TagCodeField {...props} onScan={startScan} />,
          location: (props) => <LocationField {...props} locations={locations} />,
        }}
      />
    </EntryFormPage>
  );
};

export default ReceiveRemainsScreen;
