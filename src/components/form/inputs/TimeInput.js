import { formatTimeOfDay, parseTimeOfDay } from "../../../../domain/timeOfDay";
import { getTextFieldProps } from "./getTextFieldProps";
import PickerTextField from "./PickerTextField";

const TimeInput = (props) => {
  const { field, value, onChange } = props;

  return (
    <PickerTextField
      {...getTextFieldProps(props)}
      mode="time"
      value={value.time}
      parsedValue={parseTimeOfDay(value.time).data}
      format={formatTimeOfDay}
      placeholder={field.allowsUnknown ? "Time with AM or PM, or Unknown" : "Time with AM or PM"}
      onChangeText={(time) => onChange({ ...value, time })}
    />
  );
};

export default TimeInput;
