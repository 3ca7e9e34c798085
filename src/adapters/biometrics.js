import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from "expo-local-authentication";

// Every other error is a "failure". That includes "user_cancel", because Android keeps the prompt
// open after a mismatch and reports only its dismissal.
const RESULTS_BY_ERROR = {
  lockout: "lockout",
  app_cancel: "interrupted",
  system_cancel: "interrupted",
  timeout: "interrupted",
};

export const createBiometrics = () => ({
  getMethod: async () => {
    const level = await getEnrolledLevelAsync();
    if (level === SecurityLevel.NONE) return null;
    if (level === SecurityLevel.SECRET) return "devicePasscode";
    // This lists sensors, not enrolments. An Android phone with both prompts for a fingerprint.
    const sensorTypes = await supportedAuthenticationTypesAsync();
    return sensorTypes.includes(AuthenticationType.FINGERPRINT) ? "fingerprint" : "face";
  },
  authenticate: async ({ promptMessage }) => {
    const { success, error } = await authenticateAsync({ promptMessage });
    if (success) return "success";
    return RESULTS_BY_ERROR[error] ?? "failure";
  },
});
