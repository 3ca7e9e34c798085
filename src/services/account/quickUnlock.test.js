import { createFakeAdapters } from "../../../dev/fakes/index.js";
import { createQuickUnlock } from "./quickUnlock.js";

const MINUTE_MS = 60_000;

let adapters;

const launch = (userId = "dana") => createQuickUnlock(adapters, userId);
const isLocked = (quickUnlock) => quickUnlock.state.getSnapshot().isLocked;
const getSettings = (quickUnlock) => quickUnlock.state.getSnapshot().settings;

const launchWithPasscode = async (userId) => {
  const quickUnlock = await launch(userId);
  await quickUnlock.setPasscode("0420");
  return quickUnlock;
};

const launchLocked = async () => {
  const quickUnlock = await launchWithPasscode();
  await quickUnlock.enableBiometrics();
  quickUnlock.close();
  return launch();
};

const leaveApp = (appState, durationMs) => {
  adapters.appState.setState(appState);
  adapters.clock.advance(durationMs);
  adapters.appState.setState("active");
};

beforeEach(() => {
  adapters = createFakeAdapters();
});

test("4 minutes in the background do not lock", async () => {
  const quickUnlock = await launchWithPasscode();

  leaveApp("background", 4 * MINUTE_MS);

  expect(isLocked(quickUnlock)).toBe(false);
});

test("time under a system prompt does not lock", async () => {
  const quickUnlock = await launchWithPasscode();

  leaveApp("inactive", 6 * MINUTE_MS);

  expect(isLocked(quickUnlock)).toBe(false);
});

test("nothing locks while quick unlock is off", async () => {
  const quickUnlock = await launch();

  leaveApp("background", 6 * MINUTE_MS);

  expect(isLocked(quickUnlock)).toBe(false);
});

test("a short time in the background does not lift an existing lock", async () => {
  const quickUnlock = await launchLocked();

  leaveApp("background", 1000);

  expect(isLocked(quickUnlock)).toBe(true);
});

test("setting the clock back does not avoid the lock", async () => {
  const quickUnlock = await launchWithPasscode();

  adapters.appState.setState("background");
  adapters.clock.advance(6 * MINUTE_MS);
  adapters.clock.setOffset(-5 * MINUTE_MS);
  adapters.appState.setState("active");

  expect(isLocked(quickUnlock)).toBe(true);
});

test("the secure store holds a salted hash, which differs for equal passcodes", async () => {
  await launchWithPasscode("dana");
  await launchWithPasscode("luis");

  const readPasscode = async (userId) =>
    JSON.parse(await adapters.secureStore.getItem(`quickUnlock.${userId}`)).passcode;
  const passcode = await readPasscode("dana");
  expect(passcode).toEqual({
    salt: expect.stringMatching(/^[0-9a-f]{32}$/),
    hash: expect.stringMatching(/^[0-9a-f]{64}$/),
    length: 4,
  });
  expect(passcode.hash).not.toBe((await readPasscode("luis")).hash);
});

test("a passcode of 3 digits is refused", async () => {
  await expect((await launch()).setPasscode("123")).rejects.toThrow("4 to 6 digits");
});

test("wrong passcodes and failed prompts share one count", async () => {
  const quickUnlock = await launchLocked();
  adapters.biometrics.queueResults("failure", "failure");

  await quickUnlock.unlockWithBiometrics();
  await quickUnlock.unlockWithPasscode("1111");
  await quickUnlock.unlockWithBiometrics();

  expect(quickUnlock.isExhausted()).toBe(true);
});

test.each([
  ["interrupted", 0],
  ["failure", 1],
  ["lockout", 3],
])("the prompt result %s leaves a failure count of %d", async (result, expectedCount) => {
  const quickUnlock = await launchLocked();
  adapters.biometrics.queueResults(result);

  await quickUnlock.unlockWithBiometrics();

  expect(getSettings(quickUnlock).failureCount).toBe(expectedCount);
  expect(isLocked(quickUnlock)).toBe(true);
});

test("neither method unlocks once the attempts are exhausted", async () => {
  const quickUnlock = await launchLocked();
  adapters.biometrics.queueResults("lockout", "success");
  await quickUnlock.unlockWithBiometrics();

  await quickUnlock.unlockWithPasscode("0420");
  await quickUnlock.unlockWithBiometrics();

  expect(isLocked(quickUnlock)).toBe(true);
});

test("unlocking clears the failure count", async () => {
  const quickUnlock = await launchLocked();
  await quickUnlock.unlockWithPasscode("1111");

  await quickUnlock.unlockWithPasscode("0420");

  expect(getSettings(await launch()).failureCount).toBe(0);
});

test("biometrics stay off when the first prompt fails", async () => {
  const quickUnlock = await launch();
  adapters.biometrics.queueResults("failure");

  await quickUnlock.enableBiometrics();

  expect(getSettings(quickUnlock).isBiometricEnabled).toBe(false);
});
