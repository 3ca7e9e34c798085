import { format } from "date-fns/format";
import { useEffect, useState } from "react";
import { AppState } from "react-native";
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

// The native dialog outlives its component: only `open={false}` closes it. It closes when the app
// goes to the background, because it would stand above the lock screen on the user's return.
const PickerDialog = ({ mode, title, value, maximumValue, onConfirm, onCancel }) => {
  const [isDismissed, setIsDismissed] = useState(false);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "background") setIsDismissed(true);
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (isDismissed) onCancel();
  }, [isDismissed, onCancel]);

  const { pattern, parseValue, formatInstant } = MODES[mode];
  return (
    <NativeDatePicker
      modal
      open={!isDismissed}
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

// On Android each mounted picker removes every picker's event listeners when it re-renders.
const DatePicker = ({ isOpen, ...props }) => (isOpen ? <PickerDialog {...props} /> : null);

export default DatePicker;
