import { hasLockTimeoutElapsed, isValidPasscode } from "./quickUnlock.js";

const MINUTE_MS = 60_000;

test.each([
  ["stays unlocked just under 5 minutes", 5 * MINUTE_MS - 1, 5 * MINUTE_MS - 1, false],
  ["locks at 5 minutes", 5 * MINUTE_MS, 5 * MINUTE_MS, true],
  ["locks when the monotonic clock stopped during sleep", 6 * MINUTE_MS, 1000, true],
  ["locks when the clock was set back to inside the timeout", MINUTE_MS, 6 * MINUTE_MS, true],
  ["locks when the clock was set back to before the start", -MINUTE_MS, 1000, true],
  ["ignores a small network time correction", MINUTE_MS - 500, MINUTE_MS, false],
])("%s", (_title, wallMs, monotonicMs, expected) => {
  expect(hasLockTimeoutElapsed({ wallMs: 0, monotonicMs: 0 }, { wallMs, monotonicMs })).toBe(
    expected,
  );
});

test.each([
  ["0042", true],
  ["123456", true],
  ["123", false],
  ["1234567", false],
  ["12a4", false],
  ["", false],
])("isValidPasscode(%j) is %s", (passcode, expected) => {
  expect(isValidPasscode(passcode)).toBe(expected);
});
