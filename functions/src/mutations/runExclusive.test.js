import { setImmediate as yieldToEventLoop } from "node:timers/promises";

import { runExclusive } from "./runExclusive.js";

/** Starts one task for each list of keys, and returns the order of their starts and ends. */
const recordRuns = async (...keyLists) => {
  const events = [];
  const runTask = async (index) => {
    events.push(`start ${index}`);
    await yieldToEventLoop();
    events.push(`end ${index}`);
  };
  await Promise.all(keyLists.map((keys, index) => runExclusive(keys, () => runTask(index))));
  return events;
};

test("tasks that share a key run one after another", async () => {
  expect(await recordRuns(["a", "b"], ["b", "a"])).toEqual([
    "start 0",
    "end 0",
    "start 1",
    "end 1",
  ]);
});

test("tasks that share no key overlap", async () => {
  expect(await recordRuns(["a"], ["b"])).toEqual(["start 0", "start 1", "end 0", "end 1"]);
});

test("a task that fails does not fail the next", async () => {
  const results = await Promise.allSettled([
    runExclusive(["a"], () => Promise.reject(new Error("aborted"))),
    runExclusive(["a"], async () => "applied"),
  ]);

  expect(results).toMatchObject([{ reason: { message: "aborted" } }, { value: "applied" }]);
});
