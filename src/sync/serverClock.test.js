import { createServerClock } from "./serverClock.js";

const MINUTE_MS = 60_000;

const emptyDatabase = { all: async () => [], run: async () => {} };

/** Returns the offset after a request that the server answers at once, and that then travels. */
const measureOffset = async ({ trueOffsetMs, responseDelayMs }) => {
  let phoneTime = 1_000 * MINUTE_MS;
  const serverClock = await createServerClock(emptyDatabase, { now: () => phoneTime });
  await serverClock.measureRequest(async () => {
    const serverTime = phoneTime + trueOffsetMs;
    phoneTime += responseDelayMs;
    return { serverTime };
  });
  return serverClock.getOffsetMs();
};

test.each([60 * MINUTE_MS, -60 * MINUTE_MS])("a clock %i ms off is corrected", async (offsetMs) => {
  expect(await measureOffset({ trueOffsetMs: offsetMs, responseDelayMs: 0 })).toBe(offsetMs);
});

test("a response that a suspended app reads late leaves a correct clock alone", async () => {
  expect(await measureOffset({ trueOffsetMs: 0, responseDelayMs: 10 * MINUTE_MS })).toBe(0);
});
