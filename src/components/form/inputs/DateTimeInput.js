import { useRef } from "react";
import { StyleSheet, View } from "react-native";

import { parseCalendarDate } from "../../../../domain/calendarDate";
import { spacing } from "../../../constants/theme";
import DateInput from "./DateInput";
import { NEXT_KEY_PROPS } from "./keyboardProps";
import TimeInput from "./TimeInput";

const DateTimeInput = (props) => {
  const { form, field, value, hint, error, onChange } = props;
  const timeRef = useRef(null);
  const isDateValid = parseCalendarDate(value.date, form.context).success;

  return (
    <View style={styles.inputs}>
      <DateInput
        {...props}
        value={value.date}
        hint={undefined}
        error={isDateValid ? undefined : error}
        onChange={(date) => onChange({ ...value, date })}
        onBlur={undefined}
        returnKeyProps={{ ...NEXT_KEY_PROPS, onSubmitEditing: () => timeRef.current.focus() }}
      />
      <TimeInput
        {...props}
        inputRef={timeRef}
        label={field.timeLabel ?? "Time"}
        hint={hint ?? "In the funeral home’s time zone"}
        error={isDateValid ? error : undefined}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  inputs: { gap: spacing.md },
});

export default DateTimeInput;
