import { randomUUID } from "node:crypto";
import { FieldPath } from "firebase-admin/firestore";

import { decodeSnapshot } from "../../../domain/firestoreCodec.js";
import { createOrganisation, getAdmin } from "../../support/backend.js";
import { createTrackedCase } from "../../support/custody.js";
import { createMember } from "../../support/mutations.js";
import { waitUntil } from "../../support/waitUntil.js";
import { createDeviceProcess } from "./deviceProcess.js";
import { startFunctionInstance } from "./functionInstance.js";
import { OPERATIONS } from "./operations.js";
import { checkCache, checkLedger, createLedger } from "./oracle.js";

const SHARED_CASE_COUNT = 4;
const CACHED_COLLECTIONS = ["cases", "vitals", "notes", "tags", "scanEvents"];
const ALTERNATING_CHOICE = 0x55555555;

const createSharedCases = async (orgId, director) => {
  const trackedCases = [];
  while (trackedCases.length < SHARED_CASE_COUNT) {
    trackedCases.push(await createTrackedCase({ orgId, director }, { lastName: randomUUID() }));
  }
  // One tag: scans of several cases in one batch would wait for the emulator's lock timeout.
  await director.apply(trackedCases[0].createAssignment());
  return trackedCases;
};

const readServerState = async (orgId) => {
  const { firestore } = getAdmin();
  const readCollection = async (collection) => {
    const { docs } = await firestore.collectionGroup(collection).where("orgId", "==", orgId).get();
    return [collection, docs.map(decodeSnapshot)];
  };
  const collections = [...CACHED_COLLECTIONS, "auditEvents"];
  return Object.fromEntries(await Promise.all(collections.map(readCollection)));
};

const runScript = async (actor, steps) => {
  for (const { name, choice = 0 } of steps) await OPERATIONS[name].run(actor, choice);
  do {
    await OPERATIONS.resolveConflicts.run(actor, ALTERNATING_CHOICE);
    await OPERATIONS.synchronize.run(actor);
  } while ((await actor.device.call("listQueuedChanges")).length > 0);
};

/** Returns the differences that remain once the device's listeners have had time to catch up. */
const checkConvergence = async (device, server) => {
  const serverDocuments = CACHED_COLLECTIONS.flatMap((collection) => server[collection]);
  const listDifferences = async () =>
    checkCache(await device.call("listDocuments", CACHED_COLLECTIONS), serverDocuments);
  const hasConverged = async () => (await listDifferences()).length === 0;
  return waitUntil(hasConverged).then(() => [], listDifferences);
};

/** As `beforeRelaunch`, it removes deduplication: the server forgets what the device has sent. */
export const deleteStoredResults = async ({ user }) => {
  const { docs } = await getAdmin()
    .firestore.collection("mutationResults")
    .where(FieldPath.documentId(), ">", `${user.id}_`)
    .where(FieldPath.documentId(), "<", `${user.id}_~`)
    .get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
};

/**
 * Runs each script on a device of its own, all at once, in a new organisation. Then it sends what
 * is left, and returns the `ledger` and the oracle's `findings`.
 */
export const runSimulation = async (scripts, { beforeRelaunch } = {}) => {
  const { id: orgId } = await createOrganisation();
  const users = await Promise.all(scripts.map(() => createMember(orgId)));
  const trackedCases = await createSharedCases(orgId, users[0]);
  const instance = await startFunctionInstance();
  const devices = await Promise.all(
    users.map((user) => createDeviceProcess(user, orgId, instance.ports)),
  );
  const ledger = createLedger();

  const runDevice = async (device, index) => {
    await device.call("waitUntilLive");
    await waitUntil(
      async () => (await device.call("listDocuments", ["vitals"])).length >= SHARED_CASE_COUNT,
    );
    const caseIds = trackedCases.map(({ caseId }) => caseId);
    const actor = {
      device,
      ledger,
      taggedCase: trackedCases[0],
      caseIds,
      notes: [],
      beforeRelaunch,
    };
    await runScript(actor, scripts[index]);
  };

  try {
    await Promise.all(devices.map(runDevice));
    const server = await readServerState(orgId);
    const differences = await Promise.all(
      devices.map((device) => checkConvergence(device, server)),
    );
    return { ledger, findings: [...checkLedger(ledger, server), ...differences.flat()] };
  } finally {
    await Promise.all(devices.map((device) => device.close()));
    await instance.close();
  }
};
