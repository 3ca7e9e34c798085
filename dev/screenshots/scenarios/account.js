import { TWO_FACTOR_SECRET } from "../../seed/twoFactor.js";
import { TEST_LOGINS } from "../../testLogins.js";
import { generateTotpCode } from "../../totpCode.js";

const LOCK_DELAY_MS = 6 * 60_000;
const LONG_NAME = "Theodore Maximilian Nakamura-Featherstonehaugh";

export default async ({ page, capture, setOffline, admin }) => {
  const pressButton = (name) => page.getByRole("button", { name }).last().click();
  const captureWhen = async (text, name) => {
    await page.getByText(text).first().waitFor();
    await capture(name);
  };
  const submitPassword = async ({ email, password }) => {
    await page.getByLabel("Email", { exact: true }).fill(email);
    await page.getByLabel("Password", { exact: true }).fill(password);
    await pressButton(/^Sign in$/);
  };
  const enterCode = (code) => page.getByLabel("6-digit code").fill(code);
  const pressDigits = async (digits) => {
    for (const digit of digits) await pressButton(new RegExp(`^${digit}$`));
  };
  const lockApp = (promptResults) =>
    page.evaluate(
      ([delayMs, results]) => {
        const { appState, biometrics, clock } = globalThis.laurelDev;
        biometrics.queueResults(...results);
        appState.setState("background");
        clock.advance(delayMs);
        appState.setState("active");
      },
      [LOCK_DELAY_MS, promptResults],
    );

  await captureWhen("Forgot password?", "sign-in");
  await pressButton(/^Sign in$/);
  await page.getByRole("alert").first().waitFor();
  await capture("sign-in-blank");
  await submitPassword({ ...TEST_LOGINS.dana, password: "mistyped" });
  await captureWhen("incorrect", "sign-in-error");
  await pressButton("Forgot password?");
  await captureWhen("Reset password", "password-reset");
  await pressButton("Send link");
  await captureWhen("Check your email", "password-reset-sent");
  await pressButton("Back to sign in");

  await submitPassword(TEST_LOGINS.dana);
  await captureWhen("Canada", "organisation-picker");
  await pressButton(/Alder Creek/);
  await captureWhen("Set up quick unlock", "quick-unlock-offer");
  await pressButton(/App passcode/);
  await pressDigits("2580");
  await capture("passcode-set-up");
  await pressButton("Continue");
  await pressDigits("258");
  await capture("passcode-confirm");
  await pressDigits("1");
  await captureWhen("did not match", "passcode-mismatch");
  await pressDigits("2580");
  await pressButton("Continue");
  await pressDigits("2580");

  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByLabel("Face recognition").click();
  await captureWhen("Switch organisation", "settings");
  await pressButton(/Switch organisation/);
  await captureWhen("Canada", "settings-organisations");
  await pressButton(/^Close$/);
  await pressButton(/App passcode/);
  await captureWhen("Turn off passcode", "settings-passcode");
  await pressButton(/^Close$/);
  await pressButton(/Two-factor sign-in/);
  await captureWhen("Open authenticator", "two-factor-enrolment");
  await pressButton(/^Back$/);

  await lockApp(["interrupted"]);
  await pressDigits("25");
  await capture("lock");
  await pressDigits("99");
  await captureWhen("Wrong passcode", "lock-error");
  await setOffline(true);
  await pressButton("Switch user");
  await captureWhen("Signing in needs a connection", "lock-switch-offline");
  await pressButton("Cancel");
  await pressDigits("2580");
  await pressButton(/Two-factor sign-in/);
  await captureWhen("Two-factor set-up needs a connection", "two-factor-offline");
  await pressButton(/^Back$/);
  await page.getByRole("tab", { name: "Cases" }).click();
  await pressButton("New case");
  await page.getByRole("radio").first().click();
  await page.getByLabel("Last name", { exact: true }).fill("Lindgren");
  await pressButton("Create case");
  await page.getByRole("tab", { name: "Overview" }).waitFor();
  await pressButton(/^Back$/);
  await page.getByRole("tab", { name: "Settings" }).click();
  await pressButton("Sign out");
  await captureWhen("Sign out of Laurel?", "sign-out");
  await pressButton("Sign out");
  await page.getByLabel("Email", { exact: true }).waitFor();
  await submitPassword(TEST_LOGINS.theo);
  await captureWhen("Sign-in needs a connection", "sign-in-offline");
  await setOffline(false);

  await submitPassword(TEST_LOGINS.theo);
  await enterCode("081");
  await capture("code");
  await enterCode("000000");
  await captureWhen("Code invalid", "code-invalid");
  await enterCode(generateTotpCode(TWO_FACTOR_SECRET));
  await pressButton(/Face recognition/);
  await page.getByRole("tab", { name: "Settings" }).click();
  await pressButton(/Two-factor sign-in/);
  await captureWhen("Turn it off", "two-factor-on");
  await admin.firestore.doc("totpSecrets/theo").update({ failureCount: 4 });
  await enterCode("000000");
  await captureWhen("Too many attempts", "two-factor-paused");

  await admin.firestore.doc("users/theo").update({ displayName: LONG_NAME });
  await lockApp(["interrupted"]);
  await captureWhen("Laurel is locked", "lock-biometric");
  await pressButton("Use face recognition");
  await admin.firestore.doc("users/theo").update({ orgIds: [] });
  await page.getByText("No organisation").waitFor();
  await page.reload();
  await captureWhen("No organisation", "no-organisation");
  await admin.firestore.doc("users/theo").update({ twoFactorVersion: 2 });
  await captureWhen("Please sign in again", "sign-in-again");
};
