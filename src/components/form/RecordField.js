import { View } from "react-native";

import { useRecordField } from "../../hooks/useRecordField";
import AddressInput from "./inputs/AddressInput";
import BlockedInput from "./inputs/BlockedInput";
import ChoiceInput from "./inputs/ChoiceInput";
import DateInput from "./inputs/DateInput";
import DateTimeInput from "./inputs/DateTimeInput";
import { NEXT_KEY_PROPS } from "./inputs/keyboardProps";
import PersonInput from "./inputs/PersonInput";
import PlainInput from "./inputs/PlainInput";
import SensitiveInput from "./inputs/SensitiveInput";
import SwitchInput from "./inputs/SwitchInput";
import TimeInput from "./inputs/TimeInput";

const INPUTS = {
  address: AddressInput,
  date: DateInput,
  dateTime: DateTimeInput,
  multiSelect: ChoiceInput,
  select: ChoiceInput,
  switch: SwitchInput,
  time: TimeInput,
};
const INPUTS_WITHOUT_KEYBOARD = ["select", "multiSelect", "switch"];

// Before a choice the key closes the keyboard, so that the choice is seen and not skipped.
const getReturnKeyProps = (form, nextField) =>
  nextField && !INPUTS_WITHOUT_KEYBOARD.includes(nextField.input)
    ? { ...NEXT_KEY_PROPS, onSubmitEditing: () => form.registry.focusField(nextField.name) }
    : { returnKeyType: "done" };

const DeclaredInput = (props) => {
  if (props.field.isSensitive) return <SensitiveInput {...props} />;
  if (props.field.isPerson) return <PersonInput {...props} />;
  const Input = INPUTS[props.field.input] ?? PlainInput;
  return <Input {...props} />;
};

const RecordField = ({ form, field, nextField, people, addresses, renderInput }) => {
  const { viewRef, ...fieldProps } = useRecordField(form, field);
  const returnKeyProps = getReturnKeyProps(form, nextField);
  const inputProps = { ...fieldProps, form, field, people, addresses, returnKeyProps };
  // Input that began before the refusal is based on the author's own value, and stays editable.
  const blockedEntry = !fieldProps.isEdited && form.findBlockedEdit(field.name);

  const renderContent = () => {
    if (blockedEntry) {
      return <BlockedInput label={field.label} error={fieldProps.error} entry={blockedEntry} />;
    }
    return renderInput ? renderInput(inputProps) : <DeclaredInput {...inputProps} />;
  };

  return (
    <View ref={viewRef} collapsable={false}>
      {renderContent()}
    </View>
  );
};

export default RecordField;
