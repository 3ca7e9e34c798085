import { formatTimeOfDay, parseTimeOfDay } from "../../../../domain/timeOfDay";
import PickerTextField from "./PickerTextField";

const TimeInput = ({
  field,
  inputRef,
  label,
  value,
  hint,
  error,
  onChange,
  onBlur,
  returnKeyProps,
}) => (
  <PickerTextField
    ref={inputRef}
    mode="time"
    label={label}
    value={value.time}
    parsedValue={parseTimeOfDay(value.time).data}
    format={formatTimeOfDay}
    placeholder={field.allowsUnknown ? "Time with AM or PM, or Unknown" : "Time with AM or PM"}
    hint={hint}
    error={error}
    onChangeText={(time) => onChange({ ...value, time })}
    onBlur={onBlur}
    {...returnKeyProps}
  />
);

export default TimeInput;
