import DisableTwoFactorScreen from "../../screens/settings/DisableTwoFactorScreen";
import EnableTwoFactorScreen from "../../screens/settings/EnableTwoFactorScreen";
import PasscodeScreen from "../../screens/settings/PasscodeScreen";

export const accountRoutes = {
  DisableTwoFactor: () => DisableTwoFactorScreen,
  EnableTwoFactor: () => EnableTwoFactorScreen,
  Passcode: () => PasscodeScreen,
};
