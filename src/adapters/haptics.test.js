import { notificationAsync } from "expo-haptics";
import { createHaptics } from "./haptics";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(),
}));

test.each([
  ["notifySuccess", "success"],
  ["notifyWarning", "warning"],
  ["notifyError", "error"],
])("%s plays the system's %s feedback", (method, expectedType) => {
  createHaptics()[method]();

  expect(notificationAsync).toHaveBeenLastCalledWith(expectedType);
});
