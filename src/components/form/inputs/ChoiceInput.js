import { useState } from "react";

import OptionSheet from "../../common/OptionSheet";
import SelectField from "../../common/SelectField";

const isMultiple = (field) => field.input === "multiSelect";

// A stored value that is no longer an option stays listed, so that it can be kept or removed.
const getOptions = ({ context, storedValues }, field) => {
  const options = field.getOptions(context);
  const retiredOptions = [field.toInput(storedValues[field.name]) ?? []]
    .flat()
    .filter((value) => !options.some((option) => option.value === value))
    .map((value) => ({ value, label: field.format(isMultiple(field) ? [value] : value, context) }));
  return [...options, ...retiredOptions];
};

const ChoiceInput = ({ form, field, label, value, hint, error, onChange }) => {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SelectField
        label={label}
        value={form.record.formatValue(field.name, value, form.context)}
        placeholder={field.placeholder}
        hint={hint}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={getOptions(form, field)}
        value={value}
        onChange={onChange}
        isMultiple={isMultiple(field)}
        isClearable={!field.isRequired}
      />
    </>
  );
};

export default ChoiceInput;
