import { readValue, writeValue } from "../storage/keyValues.js";

const OFFSET_KEY = "clockOffsetMs";
// A smaller difference is network delay. Following it could reorder one phone's own entries.
const OFFSET_TOLERANCE_MS = 5_000;

/** The phone's clock, corrected by its last known offset from the server's. */
export const createServerClock = async (database, clock) => {
  let offsetMs = (await readValue(database, OFFSET_KEY)) ?? 0;
  return {
    getOffsetMs: () => offsetMs,
    now: () => clock.now() + offsetMs,
    recordServerTime: async (serverTime) => {
      const measuredOffsetMs = serverTime - clock.now();
      if (Math.abs(measuredOffsetMs - offsetMs) <= OFFSET_TOLERANCE_MS) return;
      offsetMs = measuredOffsetMs;
      await writeValue(database, OFFSET_KEY, offsetMs);
    },
  };
};
