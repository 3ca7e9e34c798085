import { useState } from "react";

import { formatPersonName } from "../../../domain/personName";
import { useCase } from "../../hooks/useDocuments";
import CasePickerSheet from "../cases/CasePickerSheet";
import SelectField from "../common/SelectField";

const TaskCaseInput = ({ label, value: caseId, error, onChange }) => {
  const [isOpen, setIsOpen] = useState(false);
  const caseSummary = useCase(caseId);
  return (
    <>
      <SelectField
        label={label}
        value={caseSummary && formatPersonName(caseSummary)}
        placeholder="None (general task)"
        error={error}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange("")}
      />
      <CasePickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onSelect={({ id }) => onChange(id)}
      />
    </>
  );
};

export default TaskCaseInput;
