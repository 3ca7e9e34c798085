import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";
import { createScreenPrivacy } from "./screenPrivacy";

jest.mock("expo-screen-capture", () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

test.each([
  ["ios", "enableAppSwitcherProtectionAsync"],
  ["android", "preventScreenCaptureAsync"],
])("hides the app switcher's preview on %s with %s", async (platform, libraryMethodName) => {
  jest.replaceProperty(Platform, "OS", platform);

  await createScreenPrivacy().enable();

  expect(ScreenCapture[libraryMethodName]).toHaveBeenCalledTimes(1);
});
