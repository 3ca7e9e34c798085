import { useState } from "react";
import { Keyboard } from "react-native";

import { useAdapters } from "../../../hooks/useAdapters";
import TextField from "../../common/TextField";
import { KEYBOARD_PROPS } from "./keyboardProps";

const ICONS = { date: "calendar-outline", time: "clock-outline" };

/**
 * Text that can be typed or filled from the phone's picker. `parsedValue` is the text's
 * "YYYY-MM-DD" or "HH:mm", if it has one; it is echoed under the input through `format`.
 */
const PickerTextField = ({
  mode,
  label,
  value,
  parsedValue,
  maximumValue,
  format,
  hint,
  onChangeText,
  ...textFieldProps
}) => {
  const { DatePicker } = useAdapters();
  const [isOpen, setIsOpen] = useState(false);
  const echo = parsedValue && format(parsedValue);

  const openPicker = () => {
    Keyboard.dismiss();
    setIsOpen(true);
  };

  const handleConfirm = (pickedValue) => {
    setIsOpen(false);
    onChangeText(format(pickedValue));
  };

  return (
    <>
      <TextField
        label={label}
        value={value}
        hint={echo && echo !== value ? echo : hint}
        onChangeText={onChangeText}
        trailingAction={{ icon: ICONS[mode], label: `Pick ${label}`, onPress: openPicker }}
        {...KEYBOARD_PROPS.dateOrTime}
        {...textFieldProps}
      />
      <DatePicker
        isOpen={isOpen}
        mode={mode}
        title={label}
        value={parsedValue ?? null}
        maximumValue={maximumValue}
        onConfirm={handleConfirm}
        onCancel={() => setIsOpen(false)}
      />
    </>
  );
};

export default PickerTextField;
