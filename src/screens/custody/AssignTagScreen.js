import { useState } from "react";

import { formatCaseReference, formatLifeDates } from "../../../domain/custody/caseText";
import { assignmentRecord } from "../../../domain/custody/records";
import { isChecklistRequiredAt, listLocations } from "../../../domain/custody/rules";
import { formatTagCode, isOnBody } from "../../../domain/custody/tags";
import { joinDetails } from "../../../domain/joinDetails";
import { formatPersonName } from "../../../domain/personName";
import CasePickerSheet from "../../components/cases/CasePickerSheet";
import Card from "../../components/common/Card";
import SelectField from "../../components/common/SelectField";
import CaseCaption from "../../components/custody/CaseCaption";
import ChipsInput from "../../components/custody/ChipsInput";
import EntryFormPage from "../../components/custody/EntryFormPage";
import LocationField from "../../components/custody/LocationField";
import TagCodeField from "../../components/custody/TagCodeField";
import useCodeScan from "../../components/custody/useCodeScan";
import useEntryForm from "../../components/custody/useEntryForm";
import RecordFields from "../../components/form/RecordFields";
import { useCase } from "../../hooks/useDocuments";
import { useOrganisation } from "../../hooks/useOrganisation";
import { useRecordFormValue } from "../../hooks/useRecordFormValue";
import { useCaseTags } from "../../hooks/useTags";
import { assignTag } from "../../services/scanEvents";

const saveAssignment = async (session, caseSummary, fields) => {
  if (!caseSummary) {
    throw Object.assign(new Error("Cannot assign a tag: caseSummary is null"), {
      userMessage: "Choose the case that this tag belongs to.",
    });
  }
  await assignTag(session, caseSummary, fields);
};

// A decedent is tagged at the place of death, and belongings where the decedent is.
const getLikelyLocation = (caseSummary, bodyTag) => {
  if (!bodyTag) return caseSummary?.placeOfDeath ?? null;
  return bodyTag.status === "inCare" ? bodyTag.lastLocation : null;
};

const CaseField = ({ caseSummary, onSelect }) => {
  const [isPickerOpen, setIsPickerOpen] = useState(!caseSummary);
  return (
    <Card>
      <SelectField
        label="Case"
        value={caseSummary && formatPersonName(caseSummary)}
        hint={
          caseSummary &&
          joinDetails([formatCaseReference(caseSummary), formatLifeDates(caseSummary)])
        }
        onPress={() => setIsPickerOpen(true)}
      />
      <CasePickerSheet
        isOpen={isPickerOpen}
        onSelect={({ id }) => onSelect(id)}
        onClose={() => setIsPickerOpen(false)}
      />
    </Card>
  );
};

/** Opens with a `code` from Scan and asks for the case, or with a `caseId` and asks for the code. */
const AssignTagScreen = ({ route: { params } }) => {
  const organisation = useOrganisation();
  const [caseId, setCaseId] = useState(params.caseId ?? null);
  const caseSummary = useCase(caseId);
  const bodyTag = useCaseTags(caseId)?.find(isOnBody);

  const form = useEntryForm({
    record: assignmentRecord,
    caseSummary,
    values: {
      code: params.code ?? null,
      kind: bodyTag ? "item" : "decedent",
      location: getLikelyLocation(caseSummary, bodyTag),
    },
    draftKey: `assignTag/${params.caseId ?? params.code}`,
    saveEntry: saveAssignment,
    getConfirmation: ({ code }) => `Tag ${formatTagCode(code)} assigned`,
  });
  const kind = useRecordFormValue(form, "kind");
  const { scanStep, startScan } = useCodeScan(form, "Scan the new tag");
  if (scanStep) return scanStep;

  const locations = listLocations(organisation, caseSummary).filter(
    (location) => !isChecklistRequiredAt(organisation, { kind }, location),
  );
  const orderedLocations = [...new Set([form.storedValues.location, ...locations].filter(Boolean))];
  const renderInputs = {
    code: (props) => <TagCodeField {...props} onScan={params.code ? undefined : startScan} />,
    kind: (props) => <ChipsInput {...props} />,
    location: (props) => <LocationField {...props} locations={orderedLocations} />,
  };

  return (
    <EntryFormPage title="Assign tag" form={form} saveLabel="Assign tag">
      {params.code && <CaseField caseSummary={caseSummary} onSelect={setCaseId} />}
      {params.caseId && caseSummary && <CaseCaption caseSummary={caseSummary} />}
      <RecordFields
        form={form}
        hasTitles={false}
        fieldNames={["code", "kind", ...(kind === "item" ? ["label"] : []), "location"]}
        renderInputs={renderInputs}
      />
    </EntryFormPage>
  );
};

export default AssignTagScreen;
