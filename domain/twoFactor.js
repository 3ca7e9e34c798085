export const TOTP_DIGIT_COUNT = 6;

/** Returns the digits of a typed or pasted code, such as "081 804". Leading zeros are kept. */
export const normalizeTotpCode = (text) => text.replace(/\D/g, "");

/**
 * Returns whether a token with `claims` may act for `user`. Mirrored in firestore.rules.
 * An outdated claim is refused even while two-factor is off, so a reset ends a lost phone's access.
 */
export const isTokenCurrent = (claims, user) =>
  claims.twoFactorVersion === undefined
    ? !user.twoFactorEnabled
    : claims.twoFactorVersion === (user.twoFactorVersion ?? 0);
