import { TOTP } from "otpauth";

/** Returns the code that an authenticator app shows for `secret` at `timestamp` (epoch ms). */
export const generateTotpCode = (secret, timestamp = Date.now()) =>
  new TOTP({ secret }).generate({ timestamp });
