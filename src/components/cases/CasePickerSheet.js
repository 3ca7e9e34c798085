import { useState } from "react";

import { DEFAULT_CASE_LIST_VIEW } from "../../../domain/caseListView";
import { isCaseClosed, OPEN_CASE_STATUSES } from "../../../domain/caseStatus";
import { useCaseList } from "../../hooks/useCaseList";
import ActionButton from "../common/ActionButton";
import BottomSheet from "../common/BottomSheet";
import EmptyState from "../common/EmptyState";
import SheetSearchBar from "../common/SheetSearchBar";
import CaseChoiceRow from "./CaseChoiceRow";

const NO_MATCH = {
  icon: "magnify",
  title: "No matching cases",
  message: "Try part of the name, or the case number.",
};
const NO_CASES = { title: "No open cases", message: "Open a new case from the Cases tab first." };

const OpenCasePicker = ({ title = "Choose a case", onClose, onSelect }) => {
  const [searchText, setSearchText] = useState("");
  const { result, hasMore, loadMore } = useCaseList({
    view: DEFAULT_CASE_LIST_VIEW,
    searchText,
    searchedStatuses: OPEN_CASE_STATUSES,
  });
  const caseRows = [...(result?.pinnedCases ?? []), ...(result?.cases ?? [])].filter(
    (caseRow) => !isCaseClosed(caseRow),
  );

  const selectCase = (caseRow) => {
    onClose();
    onSelect(caseRow);
  };

  return (
    <BottomSheet
      isOpen
      isTall
      hasRows
      title={title}
      message={
        result?.isApproximate && caseRows.length > 0 ? "No exact match. These are similar." : null
      }
      header={<SheetSearchBar placeholder="Search open cases" onChange={setSearchText} />}
      onClose={onClose}
    >
      {caseRows.map((caseRow) => (
        <CaseChoiceRow key={caseRow.id} caseRow={caseRow} onPress={() => selectCase(caseRow)} />
      ))}
      {hasMore && <ActionButton variant="text" label="Show more" onPress={loadMore} />}
      {result && caseRows.length === 0 && (
        <EmptyState isCompact {...(result.isSearch ? NO_MATCH : NO_CASES)} />
      )}
    </BottomSheet>
  );
};

/** Picks an open case, synced or not. A choice calls `onClose()`, then `onSelect(caseSummary)`. */
const CasePickerSheet = ({ isOpen, ...pickerProps }) =>
  isOpen ? <OpenCasePicker {...pickerProps} /> : null;

export default CasePickerSheet;
