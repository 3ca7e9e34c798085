import { hideAsync, preventAutoHideAsync } from "expo-splash-screen";
import { createSplashScreen } from "./splashScreen";

jest.mock("expo-splash-screen", () => ({ hideAsync: jest.fn(), preventAutoHideAsync: jest.fn() }));

test("keeps the splash screen until the app hides it", () => {
  const splashScreen = createSplashScreen();
  expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(hideAsync).not.toHaveBeenCalled();

  splashScreen.hide();

  expect(hideAsync).toHaveBeenCalledTimes(1);
});
