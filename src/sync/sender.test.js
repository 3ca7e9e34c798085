import mitt from "mitt";

import { waitUntil } from "../../tests/support/waitUntil.js";
import { startSender } from "./sender.js";
import { createTaskScope } from "./taskScope.js";
import { sendThroughFunction } from "./transports.js";

jest.mock("./transports.js", () => ({ sendThroughFunction: jest.fn() }));

const ATTEMPT_COUNT = 12;

const createRow = (id) => ({
  payload: JSON.stringify({ id, mutationType: "createNote", caseId: id, changedFields: {} }),
  state: "waiting",
  result: null,
});

/** Sends a queue of two mutations repeatedly, without backoff, and returns the last batch. */
const getLastBatch = async () => {
  const events = mitt();
  const scope = createTaskScope(events);
  const batches = sendThroughFunction.mock.calls;
  events.on("error", () => batches.length < ATTEMPT_COUNT && events.emit("resume"));
  startSender({
    scope,
    events,
    firebase: { auth: { authStateReady: async () => {}, currentUser: {} } },
    database: { all: async () => ["first", "second"].map(createRow), subscribe: () => () => {} },
    queue: { settle: async () => {} },
    serverClock: { measureRequest: (sendRequest) => sendRequest() },
  });
  await waitUntil(() => batches.length >= ATTEMPT_COUNT).finally(scope.stop);
  return batches.at(-1)[1].map(({ id }) => id);
};

afterEach(() => jest.resetAllMocks());

test("unanswered requests shrink the batch to one mutation", async () => {
  sendThroughFunction.mockRejectedValue(new Error("deadline-exceeded"));

  expect(await getLastBatch()).toEqual(["first"]);
});

test("a mutation that the server keeps deferring does not hold back another case's", async () => {
  sendThroughFunction.mockResolvedValue({ results: [{ id: "first", status: "deferred" }] });

  expect(await getLastBatch()).toEqual(["first", "second"]);
});
