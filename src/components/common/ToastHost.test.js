import { act, fireEvent, screen } from "@testing-library/react-native";
import { View } from "react-native";
import { renderWithTheme } from "../../../tests/support/renderWithTheme";
import { showToast } from "./showToast";

jest.useFakeTimers();

beforeEach(async () => {
  await renderWithTheme(<View />);
});

test("pressing the action runs it and hides the toast", () => {
  const onPress = jest.fn();
  act(() => showToast({ title: "Task done", action: { label: "Undo", onPress } }));

  fireEvent.press(screen.getByRole("button", { name: "Undo" }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText("Task done")).toBeNull();
});

test("a toast hides after its timeout", () => {
  act(() => showToast({ title: "Saved" }));
  expect(screen.getByRole("alert")).toHaveTextContent("Saved");

  act(() => jest.runOnlyPendingTimers());

  expect(screen.queryByRole("alert")).toBeNull();
});
