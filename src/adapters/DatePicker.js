import { format } from "date-fns";
import NativeDatePicker from "react-native-date-picker";

// The library works in instants, and a historical or daylight-saving offset can shift one by a day.
// The picker therefore runs in UTC, with dates at noon.
const MODES = {
  date: {
    pattern: "yyyy-MM-dd",
    parseValue: (value) => new Date(`${value}T12:00:00Z`),
    formatInstant: (instant) => instant.toISOString().slice(0, 10),
  },
  time: {
    pattern: "HH:mm",
    parseValue: (value) => new Date(`2000-01-01T${value}:00Z`),
    formatInstant: (instant) => instant.toISOString().slice(11, 16),
  },
};

const DatePicker = ({ isOpen, mode, title, value, maximumValue, onConfirm, onCancel }) => {
  // On Android each mounted picker removes every picker's event listeners when it re-renders.
  if (!isOpen) return null;

  const { pattern, parseValue, formatInstant } = MODES[mode];
  return (
    <NativeDatePicker
      modal
      open
      mode={mode}
      title={title}
      timeZoneOffsetInMinutes={0}
      date={parseValue(value || format(new Date(), pattern))}
      maximumDate={maximumValue ? parseValue(maximumValue) : undefined}
      onConfirm={(instant) => onConfirm(formatInstant(instant))}
      onCancel={onCancel}
    />
  );
};

export default DatePicker;
