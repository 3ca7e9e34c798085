import { useState } from "react";

import { remainsRecord } from "../../../domain/custody/records";
import CaseCaption from "../../components/custody/CaseCaption";
import EntryFormPage from "../../components/custody/EntryFormPage";
import LocationField from "../../components/custody/LocationField";
import ScanStep from "../../components/custody/ScanStep";
import TagCodeField from "../../components/custody/TagCodeField";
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
  const [isScanning, setIsScanning] = useState(false);
  const form = useEntryForm({
    record: remainsRecord,
    caseSummary,
    draftKey: `receiveRemains/${caseId}`,
    saveEntry: receiveRemains,
    getConfirmation: () => "Cremated remains received",
  });

  const acceptCode = (code) => {
    form.setValue("code", code);
    setIsScanning(false);
  };

  if (!caseSummary) return null;
  if (isScanning) {
    return (
      <ScanStep
        hint="Scan the new tag for the container"
        onCode={acceptCode}
        onClose={() => setIsScanning(false)}
      />
    );
  }
  return (
    <EntryFormPage title="Cremated remains" form={form} saveLabel="Receive remains">
      <CaseCaption caseSummary={caseSummary} />
      <RecordFields
        form={form}
        hasTitles={false}
        fieldNames={FIELD_NAMES}
        renderInputs={{
          code: (props) => <TagCodeField {...props} onScan={() => setIsScanning(true)} />,
          location: (props) => <LocationField {...props} locations={locations} />,
        }}
      />
    </EntryFormPage>
  );
};

export default ReceiveRemainsScreen;
