import { getAuthUrl } from "../../dev/emulatorUrls.js";
import { getTestPorts } from "../../dev/environment.js";
import { TWO_FACTOR_SECRET, seedTwoFactor } from "../../dev/seed/twoFactor.js";
import { generateTotpCode } from "../../dev/totpCode.js";
import { callFunction, getAdmin, getIdToken } from "./backend.js";

const STEP_MS = 30_000;

export const enableTwoFactor = ({ email }) => seedTwoFactor({ ...getAdmin(), email });

export const getCurrentCode = (secret = TWO_FACTOR_SECRET) => generateTotpCode(secret);

/** Returns a code that is valid now and later than the current one, which may have been used. */
export const getNextCode = (secret = TWO_FACTOR_SECRET) =>
  generateTotpCode(secret, Date.now() + STEP_MS);

export const getExpiredCode = (secret = TWO_FACTOR_SECRET) =>
  generateTotpCode(secret, Date.now() - 3 * STEP_MS);

export async function exchangeCustomToken(customToken) {
  const response = await fetch(getAuthUrl(getTestPorts(), "signInWithCustomToken"), {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify({ token: customToken, returnSecureToken: true }),
  });
  return (await response.json()).idToken;
}

/** Signs in with the password and then the current code. */
export async function getTwoFactorIdToken(user, secret) {
  const code = getCurrentCode(secret);
  const { customToken } = await callFunction("verifyTotp", { code }, await getIdToken(user));
  return exchangeCustomToken(customToken);
}
