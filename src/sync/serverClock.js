import { readValue, writeValue } from "../storage/keyValues.js";

const OFFSET_KEY = "clockOffsetMs";
// Following a smaller difference could reorder one phone's own entries.
const OFFSET_TOLERANCE_MS = 5_000;

/** The phone's clock, corrected by its last known offset from the server's. */
export const createServerClock = async (database, clock) => {
  let offsetMs = (await readValue(database, OFFSET_KEY)) ?? 0;
  return {
    getOffsetMs: () => offsetMs,
    now: () => clock.now() + offsetMs,
    /**
     * Resolves with the response of `sendRequest()`, and corrects the offset by its `serverTime`.
     * The server read that time at some point during the request, which lasts long on a weak signal
     * or in a suspended app. So an offset that fits any such point is kept.
     */
    measureRequest: async (sendRequest) => {
      const startTime = clock.now();
      const response = await sendRequest();
      const minOffsetMs = response.serverTime - clock.now();
      const maxOffsetMs = response.serverTime - startTime;
      if (
        offsetMs < minOffsetMs - OFFSET_TOLERANCE_MS ||
        offsetMs > maxOffsetMs + OFFSET_TOLERANCE_MS
      ) {
        offsetMs = minOffsetMs;
        await writeValue(database, OFFSET_KEY, offsetMs);
      }
      return response;
    },
  };
};
