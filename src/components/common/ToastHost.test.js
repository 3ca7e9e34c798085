import { act, fireEvent, screen } from "@testing-library/react-native";
import { View } from "react-native";
import { renderWithTheme } from "../../../tests/support/renderWithTheme";
import BottomSheet from "./BottomSheet";
import { showToast } from "./showToast";

jest.useFakeTimers();

beforeEach(async () => {
  await renderWithTheme(<View />);
});

test("nothing that could take a touch is mounted before the first toast", () => {
  expect(screen.getByTestId("toastAnimatedContainer")).toBeEmptyElement();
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

describe("with a sheet open", () => {
  const TOAST_HEIGHT = 90;

  const showMeasuredToast = () => {
    act(() => showToast({ title: "Change not accepted" }));
    fireEvent(screen.getByTestId("toast"), "layout", {
      nativeEvent: { layout: { height: TOAST_HEIGHT } },
    });
  };
  const openSheet = () => screen.rerenderAsync(<BottomSheet isOpen title="Sort" />);

  test("a toast that was already visible moves to the top of the screen", async () => {
    showMeasuredToast();

    await openSheet();

    expect(screen.getByTestId("toast-container")).toHaveStyle({ top: 0, height: TOAST_HEIGHT });
  });

  test("the sheet starts below a toast", async () => {
    await openSheet();

    showMeasuredToast();

    expect(screen.getByTestId("sheet-container")).toHaveStyle({ paddingTop: TOAST_HEIGHT });
  });

  test("the sheet does not move when the toast times out", async () => {
    await openSheet();
    showMeasuredToast();

    act(() => jest.runOnlyPendingTimers());

    expect(screen.getByTestId("sheet-container")).toHaveStyle({ paddingTop: TOAST_HEIGHT });
  });
});
