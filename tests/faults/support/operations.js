import { randomUUID } from "node:crypto";
import fc from "fast-check";

// An operation is `(actor, choice) => Promise`. `choice` is a random integer, and `actor` is
// `{ device, ledger, taggedCase, caseIds, notes, beforeRelaunch }`. Every value that an
// operation saves is unique, and enters the ledger once the device has confirmed it.

const EDITED_FIELDS = ["placeOfDeath", "countyOfDeath"];

const createValue = () => randomUUID().replaceAll("-", "");

const pickItem = (items, choice) => items[choice % items.length];

const editVitals = async ({ device, ledger, caseIds }, choice) => {
  const targets = caseIds.flatMap((caseId) => EDITED_FIELDS.map((field) => ({ caseId, field })));
  const edit = { ...pickItem(targets, choice), value: createValue() };
  const baseValue = await device.call("editVitals", edit);
  ledger.edits.set(edit.value, { ...edit, baseValue, resolution: null });
};

const createNote = async ({ device, ledger, caseIds, notes }, choice) => {
  const note = { caseId: pickItem(caseIds, choice), id: randomUUID() };
  const body = createValue();
  await device.call("enqueue", {
    mutationType: "createNote",
    caseId: note.caseId,
    documentId: note.id,
    changedFields: { body },
  });
  notes.push(note);
  ledger.additions.push(body);
};

const appendToNote = async (actor, choice) => {
  if (actor.notes.length === 0) await createNote(actor, choice);
  const body = createValue();
  await actor.device.call("appendToNote", pickItem(actor.notes.slice(-3), choice), body);
  actor.ledger.additions.push(body);
};

const scanTag = async ({ device, ledger, taggedCase }) => {
  const location = createValue();
  await device.call("enqueue", taggedCase.createCheckIn({ location }));
  ledger.additions.push(location);
};

const createCase = async ({ device, ledger, caseIds }) => {
  const caseId = randomUUID();
  const lastName = createValue();
  await device.call("enqueue", {
    mutationType: "createCase",
    caseId,
    documentId: caseId,
    changedFields: { caseType: "burial", lastName },
  });
  caseIds.push(caseId);
  ledger.additions.push(lastName);
};

const resolveEntry = async ({ device, ledger }, entry, isKept) => {
  if (entry.state === "failed") {
    ledger.rejections.push(entry);
    await device.call("discard", entry.mutation.id);
    return;
  }
  const [{ fields, authorValues, serverValues, editedBy }] = entry.result.conflicts;
  const [value, serverValue] = [authorValues[fields[0]], serverValues[fields[0]]];
  await device.call("resolveConflict", entry, isKept);
  ledger.conflicts.push({ value, serverValue, isWithSelf: editedBy === device.user.id });
  Object.assign(ledger.edits.get(value), {
    baseValue: serverValue,
    resolution: isKept ? "kept" : "abandoned",
  });
};

/** Each bit of `choice` decides one conflict. */
const resolveConflicts = async (actor, choice) => {
  const entries = await actor.device.call("listQueuedChanges");
  for (const [index, entry] of entries.filter(({ state }) => state !== "waiting").entries()) {
    await resolveEntry(actor, entry, Boolean((choice >> index) & 1));
  }
};

const synchronize = async ({ device }) => {
  await device.goOnline();
  await device.waitUntilSent();
};

const goOffline = async ({ device, ledger }) => {
  if (!device.isOnline()) return;
  await device.goOffline();
  ledger.cutCount += 1;
};

const restart = async ({ device, ledger, beforeRelaunch }) => {
  await device.kill();
  ledger.killCount += 1;
  await beforeRelaunch?.(device);
  await device.launch();
};

/** Saves a note, and resolves when `waitForStage(network)` has seen the request that it causes. */
const sendUntilStage = async (actor, choice, waitForStage) => {
  await actor.device.goOnline();
  const stage = waitForStage(actor.device.network);
  await createNote(actor, choice);
  await stage;
};

const waitForRequest = (network) => network.waitForMutationRequest();
const waitForCommit = (network) => network.hangAtMutationResponse();

const createFault = (waitForStage, interrupt) => async (actor, choice) => {
  await sendUntilStage(actor, choice, waitForStage);
  await interrupt(actor);
};

export const OPERATIONS = {
  editVitals: { weight: 373, run: editVitals },
  createNote: { weight: 170, run: createNote },
  appendToNote: { weight: 170, run: appendToNote },
  scanTag: { weight: 70, run: scanTag },
  createCase: { weight: 2, run: createCase },
  resolveConflicts: { weight: 120, run: resolveConflicts },
  synchronize: { weight: 55, run: synchronize },
  goOffline: { weight: 14, run: goOffline },
  cutDuringSend: { weight: 5, run: createFault(waitForRequest, goOffline) },
  cutAfterCommit: { weight: 8, run: createFault(waitForCommit, goOffline) },
  restart: { weight: 4, run: restart },
  killDuringSend: { weight: 4, run: createFault(waitForRequest, restart) },
  killAfterCommit: { weight: 5, run: createFault(waitForCommit, restart) },
};

const stepArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(OPERATIONS).map(([name, { weight }]) => ({
      weight,
      arbitrary: fc.constant(name),
    })),
  ),
  choice: fc.nat(),
});

/** Returns `stepCount` steps `{ name, choice }`, dealt into one script a device. */
export const generateScripts = ({ seed, stepCount, deviceCount = 3 }) => {
  const steps = fc.sample(stepArbitrary, { seed, numRuns: stepCount, unbiased: true });
  return Array.from({ length: deviceCount }, (_, deviceIndex) =>
    steps.filter((step, index) => index % deviceCount === deviceIndex),
  );
};
