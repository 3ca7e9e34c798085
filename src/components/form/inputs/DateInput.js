import { formatCalendarDate, parseCalendarDate } from "../../../../domain/calendarDate";
import PickerTextField from "./PickerTextField";

const DateInput = ({
  form,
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
    mode="date"
    label={label}
    value={value}
    parsedValue={parseCalendarDate(value, form.context).data}
    maximumValue={field.isPastOnly ? form.context.currentDate : undefined}
    format={formatCalendarDate}
    placeholder={field.allowsUnknown ? "Month day, year, or Unknown" : "Month day, year"}
    hint={hint}
    error={error}
    onChangeText={onChange}
    onBlur={onBlur}
    {...returnKeyProps}
  />
);

export default DateInput;
