import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from "expo-screen-capture";
import { Platform } from "react-native";

const FULL_BLUR_INTENSITY = 1;

export const createScreenPrivacy = () => ({
  // Android hides the switcher's preview only through FLAG_SECURE, which also blocks screenshots.
  enable: () =>
    Platform.OS === "ios"
      ? enableAppSwitcherProtectionAsync(FULL_BLUR_INTENSITY)
      : preventScreenCaptureAsync(),
});
