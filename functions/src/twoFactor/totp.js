import { Secret, TOTP } from "otpauth";
import { TOTP_DIGIT_COUNT } from "../../../domain/twoFactor.js";

const PARAMETERS = { issuer: "Laurel", algorithm: "SHA1", digits: TOTP_DIGIT_COUNT, period: 30 };
const SECRET_BYTE_COUNT = 20;
// RFC 6238 section 5.2: one step of tolerance for clock drift and transmission delay.
const WINDOW_STEP_COUNT = 1;

export const generateSecret = () => new Secret({ size: SECRET_BYTE_COUNT }).base32;

export const createEnrolmentUri = (secret, email) =>
  new TOTP({ ...PARAMETERS, secret, label: email }).toString();

/** Returns the time step for which `code` is valid at `timestamp` (epoch ms), or null. */
export const findTimeStep = ({ secret, code, timestamp }) => {
  const totp = new TOTP({ ...PARAMETERS, secret });
  const delta = totp.validate({ token: code, timestamp, window: WINDOW_STEP_COUNT });
  return delta === null ? null : totp.counter({ timestamp }) + delta;
};
