import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import ActionButton from "./ActionButton";
import BottomSheet from "./BottomSheet";
import OptionList from "./OptionList";

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

const toggleValue = (values, value) =>
  values.includes(value) ? values.filter((other) => other !== value) : [...values, value];

/** A single choice closes the sheet. With `isMultiple`, `value` is an array and each tap changes it. */
const OptionSheet = ({
  isOpen,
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
    <View style={styles.buttons}>
      {canClear && (
        <ActionButton
          variant="tonal"
          label={clearLabel}
          onPress={handleClear}
          style={styles.button}
        />
      )}
      {isMultiple && <ActionButton label="Done" onPress={() => onClose()} style={styles.button} />}
    </View>
  );

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title={title}
      message={message}
      footer={footer}
      isTall={isSearchable}
      hasRows
    >
      <OptionList
        options={options}
        isSearchable={isSearchable}
        role={isMultiple ? "checkbox" : "radio"}
        selectedValues={selectedValues}
        onSelect={handleSelect}
        emptyMessage={emptyMessage}
      />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: spacing.sm },
  button: { flex: 1 },
});

export default OptionSheet;
