import { StyleSheet, View } from "react-native";

import { addCalendarDays, formatCalendarDate } from "../../../domain/calendarDate";
import { getZonedDate } from "../../../domain/zonedTime";
import { spacing } from "../../constants/theme";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import ChoiceChip from "../common/ChoiceChip";
import DateTimeInput from "../form/inputs/DateTimeInput";

const SHORTCUTS = [
  { label: "Today", dayCount: 0 },
  { label: "Tomorrow", dayCount: 1 },
  { label: "In a week", dayCount: 7 },
];

const TaskDueInput = (props) => {
  const { form, value, onChange } = props;
  const today = getZonedDate(useCurrentTime(), form.context.organisation.timeZone);

  const renderShortcut = ({ label, dayCount }) => {
    const date = formatCalendarDate(addCalendarDays(today, dayCount));
    const isSelected = date === value.date;
    return (
      <ChoiceChip
        key={label}
        label={label}
        isSelected={isSelected}
        onPress={() => onChange(isSelected ? { date: "", time: "" } : { ...value, date })}
      />
    );
  };

  return (
    <>
      <View style={styles.shortcuts}>{SHORTCUTS.map(renderShortcut)}</View>
      <DateTimeInput {...props} />
    </>
  );
};

const styles = StyleSheet.create({
  shortcuts: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.sm,
    marginTop: -spacing.xs,
    marginBottom: spacing.sm,
  },
});

export default TaskDueInput;
