import { parseTagCode } from "./records.js";

export const REPEAT_INTERVAL_MS = 10_000;
export const CONFIRMATION_WINDOW_MS = 2_000;

const deleteExpired = (timeByCode, time, lifetimeMs) => {
  for (const [code, recordedTime] of timeByCode) {
    if (time - recordedTime >= lifetimeMs) timeByCode.delete(code);
  }
};

/**
 * Returns `confirmRead(text)`, which returns the canonical code at its second camera read and null
 * otherwise. Code 39 has no check digit, so a single read can be wrong.
 */
export const createReadConfirmer = (getTime) => {
  const readTimeByCode = new Map();
  return (text) => {
    const { success, data: code } = parseTagCode(text);
    if (!success) return null;
    const time = getTime();
    deleteExpired(readTimeByCode, time, CONFIRMATION_WINDOW_MS);
    if (readTimeByCode.delete(code)) return code;
    readTimeByCode.set(code, time);
    return null;
  };
};

/** `acceptCode` is false for a code that it accepted less than REPEAT_INTERVAL_MS ago. */
export const createRepeatFilter = (getTime) => {
  const acceptTimeByCode = new Map();
  return {
    acceptCode: (code) => {
      const time = getTime();
      deleteExpired(acceptTimeByCode, time, REPEAT_INTERVAL_MS);
      if (acceptTimeByCode.has(code)) return false;
      acceptTimeByCode.set(code, time);
      return true;
    },
    resetCode: (code) => acceptTimeByCode.delete(code),
  };
};
