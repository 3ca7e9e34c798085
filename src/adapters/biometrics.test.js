import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from "expo-local-authentication";
import { createBiometrics } from "./biometrics";

jest.mock("expo-local-authentication", () => {
  const { AuthenticationType, SecurityLevel } = jest.requireActual("expo-local-authentication");
  return {
    AuthenticationType,
    SecurityLevel,
    authenticateAsync: jest.fn(),
    getEnrolledLevelAsync: jest.fn(),
    supportedAuthenticationTypesAsync: jest.fn(),
  };
});

test.each([
  ["NONE", ["FACIAL_RECOGNITION"], null],
  ["SECRET", ["FACIAL_RECOGNITION"], "devicePasscode"],
  ["BIOMETRIC_STRONG", ["FACIAL_RECOGNITION"], "face"],
  ["BIOMETRIC_WEAK", ["FACIAL_RECOGNITION"], "face"],
  ["BIOMETRIC_STRONG", ["FINGERPRINT"], "fingerprint"],
  ["BIOMETRIC_STRONG", ["FACIAL_RECOGNITION", "FINGERPRINT"], "fingerprint"],
])("level %s with sensors %j gives the method %p", async (level, sensors, expectedMethod) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);
  supportedAuthenticationTypesAsync.mockResolvedValue(
    sensors.map((sensor) => AuthenticationType[sensor]),
  );

  expect(await createBiometrics().getMethod()).toBe(expectedMethod);
});

test.each([
  [{ success: true }, "success"],
  [{ success: false, error: "authentication_failed" }, "failure"],
  [{ success: false, error: "user_cancel" }, "failure"],
  [{ success: false, error: "unknown: -1000, UI activation timed out" }, "failure"],
  [{ success: false, error: "lockout" }, "lockout"],
  [{ success: false, error: "system_cancel" }, "interrupted"],
  [{ success: false, error: "app_cancel" }, "interrupted"],
  [{ success: false, error: "timeout" }, "interrupted"],
])("the prompt result %j is reported as %s", async (promptResult, expectedResult) => {
  authenticateAsync.mockResolvedValue(promptResult);

  expect(await createBiometrics().authenticate({ promptMessage: "Unlock" })).toBe(expectedResult);
});

test("leaves the device passcode available in the prompt", async () => {
  authenticateAsync.mockResolvedValue({ success: true });

  await createBiometrics().authenticate({ promptMessage: "Unlock" });

  expect(authenticateAsync).toHaveBeenLastCalledWith({ promptMessage: "Unlock" });
});
