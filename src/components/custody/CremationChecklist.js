import { Fragment, useState } from "react";

import { CREMATION_CONFIRMATIONS, cremationRecord } from "../../../domain/custody/records";
import { isPacemakerCleared } from "../../../domain/custody/rules";
import { isCremationMatch } from "../../../domain/custody/tags";
import { formatPersonName } from "../../../domain/personName";
import { useIdentityCheck } from "../../hooks/useIdentityCheck";
import { useOrganisation } from "../../hooks/useOrganisation";
import { useCaseTags } from "../../hooks/useTags";
import { sendToCremation } from "../../services/scanEvents";
import RadioChips from "../common/RadioChips";
import SectionLabel from "../common/SectionLabel";
import RecordFields from "../form/RecordFields";
import CareAlertBanners from "../overview/CareAlertBanners";
import CaseCaption from "./CaseCaption";
import ChecklistScanField from "./ChecklistScanField";
import ChipsInput from "./ChipsInput";
import ConfirmationField from "./ConfirmationField";
import EntryFormPage from "./EntryFormPage";
import ScanStep from "./ScanStep";
import useEntryForm from "./useEntryForm";

const CREMATORY_OPTIONS = [
  { value: true, label: "In-house" },
  { value: false, label: "Outside crematory" },
];

const STEPS = [
  { title: "1. Identity", fieldNames: ["code"] },
  { title: "2. Safety", fieldNames: ["pacemaker"] },
  { title: "3. Confirm", fieldNames: CREMATION_CONFIRMATIONS.map(({ name }) => name) },
  { title: "4. Where", fieldNames: ["isInHouse", "location"] },
];

const describeBelongings = (tags) => {
  const items = tags.filter(({ kind, isInCare }) => kind === "item" && isInCare);
  if (items.length === 0) return undefined;
  return `In our care: ${items.map((item) => `${item.label} (${item.lastLocation})`).join("; ")}`;
};

/** It starts as an in-house cremation at `location`, or with `isRelease` as an outside one. */
const CremationChecklist = ({ caseSummary, location, isRelease = false, children }) => {
  const tags = useCaseTags(caseSummary.id) ?? [];
  const { crematoryLocations } = useOrganisation();
  const ownCrematory = location ?? crematoryLocations?.[0] ?? null;
  const startsInHouse = Boolean(ownCrematory) && !isRelease;
  const [isScanning, setIsScanning] = useState(false);
  const { result, checkCode, clearResult } = useIdentityCheck(caseSummary, isCremationMatch);

  const form = useEntryForm({
    record: cremationRecord,
    caseSummary,
    values: {
      // Not an edit of the form, so that a restored draft never stands in for the scan.
      code: result?.isMatch ? result.code : null,
      pacemaker: isPacemakerCleared(caseSummary.pacemaker) ? caseSummary.pacemaker : null,
      isInHouse: startsInHouse,
      location: startsInHouse ? ownCrematory : null,
    },
    draftKey: `sendToCremation/${caseSummary.id}`,
    saveEntry: sendToCremation,
    getConfirmation: () => "Sent to cremation",
  });

  const startScan = () => {
    clearResult();
    setIsScanning(true);
  };

  const chooseCrematoryKind = (isInHouse) => {
    if (isInHouse === form.getValue("isInHouse")) return;
    form.setValue("isInHouse", isInHouse);
    form.setValue("location", isInHouse ? ownCrematory : null);
  };

  if (isScanning && !result) {
    return (
      <ScanStep
        hint={`Scan the tag on ${formatPersonName(caseSummary)}`}
        onCode={checkCode}
        onClose={() => setIsScanning(false)}
      />
    );
  }

  const renderInputs = {
    code: ({ error }) => <ChecklistScanField result={result} error={error} onScan={startScan} />,
    pacemaker: (props) => <ChipsInput {...props} />,
    isAuthorised: (props) => <ConfirmationField {...props} />,
    hasPermit: (props) => <ConfirmationField {...props} />,
    areBelongingsChecked: (props) => (
      <ConfirmationField {...props} description={describeBelongings(tags)} />
    ),
    isInHouse: ({ value }) => (
      <RadioChips options={CREMATORY_OPTIONS} value={value} onChange={chooseCrematoryKind} />
    ),
  };

  return (
    <EntryFormPage title="Cremation checklist" form={form} saveLabel="Send to cremation">
      <CaseCaption caseSummary={caseSummary} />
      <CareAlertBanners caseSummary={caseSummary} />
      {STEPS.map(({ title, fieldNames }) => (
        <Fragment key={title}>
          <SectionLabel>{title}</SectionLabel>
          <RecordFields
            form={form}
            hasTitles={false}
            fieldNames={fieldNames}
            renderInputs={renderInputs}
          />
        </Fragment>
      ))}
      {children}
    </EntryFormPage>
  );
};

export default CremationChecklist;
