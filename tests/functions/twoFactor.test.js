import { resetEnrolment } from "../../scripts/provisioning/resetEnrolment.js";
import { callFunction, createUser, getAdmin, getIdToken } from "../support/backend.js";
import {
  enableTwoFactor,
  exchangeCustomToken,
  getCurrentCode,
  getExpiredCode,
  getNextCode,
  getTwoFactorIdToken,
} from "../support/twoFactor.js";

const CODE_INVALID = { code: "functions/invalid-argument", message: "Code invalid" };
const PAUSED = { code: "functions/resource-exhausted" };
const WRONG_CODE = "00000";

const readDocument = async (path) => (await getAdmin().firestore.doc(path).get()).data();
const isTwoFactorEnabled = async ({ id }) => (await readDocument(`users/${id}`)).twoFactorEnabled;

let user;
let passwordToken;

const verifyCode = (code) => callFunction("verifyTotp", { code }, passwordToken);

const failVerification = async (attemptCount) => {
  for (let index = 0; index < attemptCount; index += 1) {
    await expect(verifyCode(WRONG_CODE)).rejects.toThrow();
  }
};

beforeEach(async () => {
  user = await createUser({ orgIds: [] });
  passwordToken = await getIdToken(user);
});

describe("enrolment", () => {
  test("takes no effect before a first valid code", async () => {
    await callFunction("enrollTotp", null, passwordToken);

    await expect(verifyCode(WRONG_CODE)).rejects.toMatchObject(CODE_INVALID);
    expect(await isTwoFactorEnabled(user)).toBe(false);
  });

  test("takes effect with the first valid code", async () => {
    const { secret } = await callFunction("enrollTotp", null, passwordToken);

    await verifyCode(getCurrentCode(secret));

    expect(await isTwoFactorEnabled(user)).toBe(true);
  });

  test("replaces the secret of an unfinished enrolment", async () => {
    const { secret } = await callFunction("enrollTotp", null, passwordToken);
    await callFunction("enrollTotp", null, passwordToken);

    await expect(verifyCode(getCurrentCode(secret))).rejects.toMatchObject(CODE_INVALID);
  });

  test("is required before a code can be verified", async () => {
    await expect(verifyCode("123456")).rejects.toMatchObject({
      code: "functions/failed-precondition",
    });
  });
});

describe("with two-factor on", () => {
  beforeEach(() => enableTwoFactor(user));

  test("a valid code yields a token with the current twoFactorVersion", async () => {
    const { customToken } = await verifyCode(getCurrentCode());

    const claims = await getAdmin().auth.verifyIdToken(await exchangeCustomToken(customToken));
    expect(claims).toMatchObject({ uid: user.id, twoFactorVersion: 1 });
  });

  test("a later password sign-in does not inherit the claim", async () => {
    await getTwoFactorIdToken(user);

    const claims = await getAdmin().auth.verifyIdToken(await getIdToken(user));
    expect(claims.twoFactorVersion).toBeUndefined();
  });

  test("a code with a space in it is accepted", async () => {
    const code = getCurrentCode();

    await expect(verifyCode(`${code.slice(0, 3)} ${code.slice(3)}`)).resolves.toHaveProperty(
      "customToken",
    );
  });

  test("an expired code is invalid", async () => {
    await expect(verifyCode(getExpiredCode())).rejects.toMatchObject(CODE_INVALID);
  });

  test("a reused code is invalid", async () => {
    const code = getCurrentCode();
    await verifyCode(code);

    await expect(verifyCode(code)).rejects.toMatchObject(CODE_INVALID);
  });

  test("a code that is not a string is refused by name", async () => {
    await expect(verifyCode(81804)).rejects.toThrow("code must be a string.");
  });

  test("four wrong codes leave a valid code usable", async () => {
    await failVerification(4);

    await expect(verifyCode(getCurrentCode())).resolves.toHaveProperty("customToken");
  });

  test("the fifth wrong code starts a pause and reports its length", async () => {
    await failVerification(4);

    await expect(verifyCode(WRONG_CODE)).rejects.toMatchObject({
      ...PAUSED,
      details: { retryAfterMs: 5 * 60_000 },
    });
  });

  test("a valid code is refused during a pause, from any device", async () => {
    await failVerification(5);

    await expect(getTwoFactorIdToken(user)).rejects.toMatchObject(PAUSED);
  });

  test("concurrent wrong codes cannot exceed the limit", async () => {
    await failVerification(3);

    await Promise.allSettled(Array.from({ length: 4 }, () => verifyCode(WRONG_CODE)));

    expect(await readDocument(`totpSecrets/${user.id}`)).toMatchObject({ failureCount: 5 });
  });

  test("concurrent uses of one valid code yield one token", async () => {
    const code = getCurrentCode();

    const results = await Promise.allSettled([verifyCode(code), verifyCode(code)]);

    expect(results.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"]);
  });

  test("a fully signed-in user cannot replace the secret", async () => {
    const idToken = await getTwoFactorIdToken(user);

    await expect(callFunction("enrollTotp", null, idToken)).rejects.toMatchObject({
      code: "functions/failed-precondition",
    });
  });

  test("a wrong code does not switch it off", async () => {
    const idToken = await getTwoFactorIdToken(user);

    await expect(callFunction("disableTotp", { code: WRONG_CODE }, idToken)).rejects.toMatchObject(
      CODE_INVALID,
    );
    expect(await isTwoFactorEnabled(user)).toBe(true);
  });

  test("a valid code switches it off and deletes the secret", async () => {
    await callFunction("disableTotp", { code: getNextCode() }, await getTwoFactorIdToken(user));

    expect(await isTwoFactorEnabled(user)).toBe(false);
    expect(await readDocument(`totpSecrets/${user.id}`)).toBeUndefined();
  });

  test("after a reset the password alone can enrol a new phone", async () => {
    await resetEnrolment(getAdmin(), user.email);

    await expect(callFunction("enrollTotp", null, await getIdToken(user))).resolves.toHaveProperty(
      "secret",
    );
  });
});

test("a reset names an unknown email", async () => {
  await expect(resetEnrolment(getAdmin(), "nobody@example.com")).rejects.toThrow(
    'No user has the email "nobody@example.com".',
  );
});
