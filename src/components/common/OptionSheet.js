import { useState } from "react";
import BottomSheet from "./BottomSheet";
import ButtonRow from "./ButtonRow";
import OptionList from "./OptionList";
import SheetSearchBar from "./SheetSearchBar";

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

const toggleValue = (values, value) =>
  values.includes(value) ? values.filter((other) => other !== value) : [...values, value];

const OpenOptionSheet = ({
  onClose,
  title,
  message,
  options,
  value,
  onChange,
  isMultiple = false,
  isClearable = false,
  clearLabel = "Clear",
  emptyMessage = "Nothing to choose from",
}) => {
  const [query, setQuery] = useState("");
  const selectedValues = [value ?? []].flat();
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  const canClear = isClearable && selectedValues.length > 0;

  const chooseValue = (chosenValue) => {
    onClose();
    onChange(chosenValue);
  };
  const handleSelect = (optionValue) =>
    isMultiple ? onChange(toggleValue(selectedValues, optionValue)) : chooseValue(optionValue);
  const handleClear = () => (isMultiple ? onChange([]) : chooseValue(null));

  const footer = (isMultiple || canClear) && (
    <ButtonRow
      actions={[
        canClear && { label: clearLabel, onPress: handleClear },
        isMultiple && { label: "Done", variant: "primary", onPress: () => onClose() },
      ]}
    />
  );

  return (
    <BottomSheet
      isOpen
      onClose={onClose}
      title={title}
      message={message}
      header={isSearchable && <SheetSearchBar placeholder="Search" onChange={setQuery} />}
      footer={footer}
      isTall={isSearchable}
      hasRows
    >
      <OptionList
        options={options}
        query={query}
        role={isMultiple ? "checkbox" : "radio"}
        selectedValues={selectedValues}
        onSelect={handleSelect}
        emptyMessage={emptyMessage}
      />
    </BottomSheet>
  );
};

/** A single choice closes the sheet. With `isMultiple`, `value` is an array and each tap changes it. */
const OptionSheet = ({ isOpen, ...sheetProps }) =>
  isOpen ? <OpenOptionSheet {...sheetProps} /> : null;

export default OptionSheet;
