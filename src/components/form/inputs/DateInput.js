import { formatCalendarDate, parseCalendarDate } from "../../../../domain/calendarDate";
import { getTextFieldProps } from "./getTextFieldProps";
import PickerTextField from "./PickerTextField";

const DateInput = (props) => {
  const { form, field, value } = props;

  return (
    <PickerTextField
      {...getTextFieldProps(props)}
      mode="date"
      parsedValue={parseCalendarDate(value, form.context).data}
      maximumValue={field.isPastOnly ? form.context.currentDate : undefined}
      format={formatCalendarDate}
      placeholder={field.allowsUnknown ? "Month day, year, or Unknown" : "Month day, year"}
    />
  );
};

export default DateInput;
