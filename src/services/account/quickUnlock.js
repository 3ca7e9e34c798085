import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";

import {
  getRemainingAttemptCount,
  hasLockTimeoutElapsed,
  isQuickUnlockEnabled,
  isValidPasscode,
  MAX_UNLOCK_FAILURES,
} from "../../../domain/quickUnlock.js";
import { createObservable } from "../../sync/observable.js";

const SALT_BYTE_COUNT = 16;
const DEFAULT_SETTINGS = {
  isBiometricEnabled: false,
  passcode: null,
  failureCount: 0,
  wasSetUpOffered: false,
};

// No work factor protects a million possible passcodes. The secure store and the attempt limit do.
const hashPasscode = (passcode, salt) => bytesToHex(sha256(utf8ToBytes(salt + passcode)));

/**
 * One user's lock. `state` is an observable `{ settings, isLocked, isInBackground }`. It starts
 * locked if quick unlock is on. The failure count is stored before it is shown.
 */
export const createQuickUnlock = async (adapters, userId) => {
  const { appState, biometrics, clock, random, secureStore } = adapters;
  const storageKey = `quickUnlock.${userId}`;
  const storedSettings = JSON.parse(await secureStore.getItem(storageKey));
  const initialSettings = { ...DEFAULT_SETTINGS, ...storedSettings };
  const state = createObservable({
    settings: initialSettings,
    isLocked: isQuickUnlockEnabled(initialSettings),
    isInBackground: false,
  });
  const getSettings = () => state.getSnapshot().settings;

  const saveSettings = async (changes) => {
    const settings = { ...getSettings(), ...changes };
    await secureStore.setItem(storageKey, JSON.stringify(settings));
    state.update({ settings });
  };

  const unlock = async () => {
    await saveSettings({ failureCount: 0 });
    state.update({ isLocked: false });
  };

  const recordFailure = () => saveSettings({ failureCount: getSettings().failureCount + 1 });

  const isExhausted = () => getRemainingAttemptCount(getSettings()) === 0;

  /** Resolves with whether `text` unlocked the app. */
  const unlockWithPasscode = async (text) => {
    const { salt, hash } = getSettings().passcode;
    const isAccepted = !isExhausted() && hashPasscode(text, salt) === hash;
    await (isAccepted ? unlock() : recordFailure());
    return isAccepted;
  };

  /** Resolves with the prompt's result. */
  const unlockWithBiometrics = async () => {
    const result = await biometrics.authenticate({ promptMessage: "Unlock Laurel" });
    if (result === "success" && !isExhausted()) await unlock();
    if (result === "failure") await recordFailure();
    if (result === "lockout") await saveSettings({ failureCount: MAX_UNLOCK_FAILURES });
    return result;
  };

  const setPasscode = async (text) => {
    if (!isValidPasscode(text)) throw new Error("The passcode must be 4 to 6 digits");
    const salt = bytesToHex(random.getBytes(SALT_BYTE_COUNT));
    const passcode = { salt, hash: hashPasscode(text, salt), length: text.length };
    await saveSettings({ passcode, wasSetUpOffered: true });
  };

  /** Resolves with false when the prompt is not passed, which would lock the user out later. */
  const enableBiometrics = async () => {
    const result = await biometrics.authenticate({ promptMessage: "Turn on quick unlock" });
    if (result !== "success") return false;
    await saveSettings({ isBiometricEnabled: true, wasSetUpOffered: true });
    return true;
  };

  const readClocks = () => ({ wallMs: clock.now(), monotonicMs: clock.getMonotonicTime() });
  let backgroundStart = null;

  // "inactive" is ignored: the biometric prompt and Control Centre both cause it.
  const close = appState.subscribe((nextAppState) => {
    if (nextAppState === "background") {
      backgroundStart ??= readClocks();
      state.update({ isInBackground: true });
    } else if (nextAppState === "active" && backgroundStart) {
      const shouldLock =
        isQuickUnlockEnabled(getSettings()) && hasLockTimeoutElapsed(backgroundStart, readClocks());
      backgroundStart = null;
      state.update({ isInBackground: false, isLocked: state.getSnapshot().isLocked || shouldLock });
    }
  });

  return {
    state,
    isExhausted,
    unlock,
    unlockWithPasscode,
    unlockWithBiometrics,
    setPasscode,
    removePasscode: () => saveSettings({ passcode: null }),
    enableBiometrics,
    disableBiometrics: () => saveSettings({ isBiometricEnabled: false }),
    declineSetUp: () => saveSettings({ wasSetUpOffered: true }),
    close,
  };
};
