import { act, render } from "@testing-library/react-native";
import { AppState } from "react-native";
import NativeDatePicker from "react-native-date-picker";
import DatePicker from "./DatePicker";

jest.mock("react-native-date-picker", () => jest.fn(() => null));

const renderNativeProps = (props) => {
  render(<DatePicker isOpen mode="date" {...props} />);
  return NativeDatePicker.mock.lastCall[0];
};

afterEach(() => {
  jest.clearAllMocks();
  jest.useRealTimers();
});

test("mounts no native picker while closed", () => {
  render(<DatePicker isOpen={false} mode="date" value="1941-03-12" />);

  expect(NativeDatePicker).not.toHaveBeenCalled();
});

test.each([
  ["date", "1941-03-12", "1941-03-12T12:00:00Z"],
  ["time", "23:30", "2000-01-01T23:30:00Z"],
])("shows the %s %s in UTC", (mode, value, expectedInstant) => {
  expect(renderNativeProps({ mode, value })).toMatchObject({
    date: new Date(expectedInstant),
    timeZoneOffsetInMinutes: 0,
  });
});

test.each([
  ["date", "1941-03-12T00:00:00Z", "1941-03-12"],
  ["date", "1941-03-12T23:59:00Z", "1941-03-12"],
  ["time", "2000-01-01T07:05:00Z", "07:05"],
])("confirms the %s at %s as %s", (mode, instant, expectedValue) => {
  const onConfirm = jest.fn();

  renderNativeProps({ mode, value: null, onConfirm }).onConfirm(new Date(instant));

  expect(onConfirm).toHaveBeenCalledWith(expectedValue);
});

test("starts a blank date at the phone's day, also late in the evening", () => {
  jest.useFakeTimers({ now: new Date(2026, 2, 12, 23, 30) });

  expect(renderNativeProps({ value: null }).date).toEqual(new Date("2026-03-12T12:00:00Z"));
});

test("keeps the maximum day selectable", () => {
  const { date, maximumDate } = renderNativeProps({
    value: "2026-03-12",
    maximumValue: "2026-03-12",
  });

  expect(maximumDate).toEqual(date);
});

test("closes the native dialog and cancels when the app goes to the background", () => {
  const onCancel = jest.fn();
  renderNativeProps({ value: null, onCancel });
  const [, handleAppState] = AppState.addEventListener.mock.lastCall;

  act(() => handleAppState("background"));

  expect(NativeDatePicker.mock.lastCall[0].open).toBe(false);
  expect(onCancel).toHaveBeenCalledTimes(1);
});
