// The Functions SDK reports a network failure as "functions/internal", and Firestore Lite as "unknown".
const CONNECTION_ERROR_CODES = [
  "auth/network-request-failed",
  "functions/deadline-exceeded",
  "functions/internal",
  "functions/unavailable",
  "unavailable",
  "unknown",
];

const WRONG_CREDENTIALS_MESSAGE = "The email or password is incorrect.";

const MESSAGES_BY_CODE = {
  "auth/invalid-credential": WRONG_CREDENTIALS_MESSAGE,
  "auth/invalid-email": WRONG_CREDENTIALS_MESSAGE,
  "auth/user-not-found": WRONG_CREDENTIALS_MESSAGE,
  "auth/wrong-password": WRONG_CREDENTIALS_MESSAGE,
  "auth/too-many-requests": "Too many attempts. Wait a few minutes, or reset your password.",
  "auth/user-disabled": "This account has been turned off. Please ask your administrator.",
  "account/not-provisioned": "This account is not set up yet. Please ask your administrator.",
  "functions/invalid-argument": "Code invalid",
  "functions/failed-precondition": "Two-factor was changed elsewhere. Go back and start again.",
};

/** `activity` is the subject of "… needs a connection", such as "Sign-in". */
export const getAccountErrorMessage = (error, activity) =>
  CONNECTION_ERROR_CODES.includes(error.code)
    ? `${activity} needs a connection`
    : (MESSAGES_BY_CODE[error.code] ?? "Something went wrong. Please try again.");
