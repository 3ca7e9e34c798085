import { readQueue } from "../../src/storage/queueRows.js";
import { REQUEST_TIMEOUT_MS } from "../../src/sync/transports.js";
import { waitUntilSent } from "../support/session.js";
import { createSyncedPhone, waitForSyncError } from "./support/phone.js";

let phone, timers;

beforeEach(async () => {
  phone = await createSyncedPhone();
  timers = jest.spyOn(globalThis, "setTimeout").mock;
});

afterEach(async () => {
  await phone.close();
  // The SDK leaves the timeout of a failed request running, which would keep Jest from exiting.
  for (const { value } of timers.results) clearTimeout(value);
  jest.restoreAllMocks();
});

const fireRequestTimeouts = () => {
  for (const [callback, delayMs] of timers.calls) if (delayMs === REQUEST_TIMEOUT_MS) callback();
};

test("a save on a connection that hangs times out, and then arrives once", async () => {
  const { session, device } = phone;
  const hang = device.network.hangAtMutationResponse();
  await phone.saveNote("Family called");
  await hang;
  const timeout = waitForSyncError(session, "functions/deadline-exceeded");
  fireRequestTimeouts();
  await timeout;
  expect(await readQueue(session.database)).toMatchObject([{ state: "waiting" }]);

  device.network.restore();

  await waitUntilSent(session);
  expect(await readQueue(session.database)).toEqual([]);
  expect(await phone.listServerNotes()).toEqual(["Family called"]);
});

test("a save is confirmed and shown while the connection hangs", async () => {
  phone.device.network.hang();

  await phone.saveVitals({ placeOfDeath: "Mercy Hospice" }, { placeOfDeath: "Home" });

  expect(await phone.readCachedVitals()).toMatchObject({
    placeOfDeath: "Mercy Hospice",
    syncState: "waiting",
  });
});

test("a save whose token expires offline is sent under a refreshed token", async () => {
  const { session, device } = phone;
  const { currentUser } = session.getFirebase().auth;
  device.goOffline();
  // Auth has no public way to age a token, and a shifted Date.now would expire gRPC's deadlines.
  currentUser.stsTokenManager.expirationTime = Date.now() - 1;
  await phone.saveNote("Family called");
  await expect(currentUser.getIdToken()).rejects.toThrow("auth/network-request-failed");

  device.goOnline();

  await waitUntilSent(session);
  expect(await phone.listServerNotes()).toEqual(["Family called"]);
});

test("an expired token that cannot be refreshed pauses the queue and fails nothing", async () => {
  const { session } = phone;
  const getIdToken = jest
    .spyOn(session.getFirebase().auth.currentUser, "getIdToken")
    .mockRejectedValue(new Error("auth/network-request-failed"));
  const refusal = waitForSyncError(session, "functions/unauthenticated");
  await phone.saveNote("Family called");
  await refusal;
  expect(await readQueue(session.database)).toMatchObject([{ state: "waiting" }]);

  getIdToken.mockRestore();

  await waitUntilSent(session);
  expect(await phone.listServerNotes()).toEqual(["Family called"]);
});
