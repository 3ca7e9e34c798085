import { AppState } from "react-native";
import { createAppState } from "./appState";

test("reports only the states that the app handles", () => {
  const listener = jest.fn();
  createAppState().subscribe(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  ["unknown", "inactive", "background", "extension", "active"].forEach((state) => emitState(state));

  expect(listener.mock.calls.flat()).toEqual(["inactive", "background", "active"]);
});

test("subscribe returns a function that unsubscribes", () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = createAppState().subscribe(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
