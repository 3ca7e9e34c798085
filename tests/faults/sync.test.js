import { getCasePath, getCaseRecordPath } from "../../domain/paths.js";
import { saveCaseRecord } from "../../src/services/caseRecords.js";
import { readCaseDetailState } from "../../src/services/caseDetails.js";
import { readDocument } from "../../src/storage/documents.js";
import { readQueue } from "../../src/storage/queueRows.js";
import { createDevice } from "../support/device.js";
import { createTeam, readServerDocument } from "../support/mutations.js";
import { openSession, waitUntilLive, waitUntilSent } from "../support/session.js";
import { waitUntil } from "../support/waitUntil.js";

let team, caseId, device, session;

const readVitals = () => readDocument(session.database, getCaseRecordPath(caseId, "vitals"));

const saveVitals = (changedFields, baseValues) =>
  saveCaseRecord(session, {
    orgId: team.orgId,
    caseId,
    collection: "vitals",
    changedFields,
    baseValues,
  });

const saveVitalsAsCoworker = (changedFields, baseValues) =>
  team.staff.apply({ mutationType: "updateVitals", caseId, changedFields, baseValues });

beforeEach(async () => {
  team = await createTeam();
  caseId = await team.director.createCase({ placeOfDeath: "Home" });
  device = await createDevice();
  session = await openSession(device, team.director);
  await waitUntilLive(session, team.orgId);
  await waitUntil(async () => (await readCaseDetailState(session, caseId, "vitals")).isLoaded);
});

afterEach(async () => {
  await session.close();
  await device.close();
});

test("a case created offline gets its number after reconnecting", async () => {
  device.goOffline();
  await session.queue.enqueue({
    mutationType: "createCase",
    orgId: team.orgId,
    caseId: `${caseId}-second`,
    documentId: `${caseId}-second`,
    changedFields: { caseType: "burial", lastName: "Greene" },
  });

  device.goOnline();
  await waitUntilSent(session);

  const caseSummary = await readDocument(session.database, getCasePath(`${caseId}-second`));
  expect(caseSummary.caseNumber).toMatch(/^\d{4}-0002$/);
});

test("a coworker's edit reaches the cache", async () => {
  await saveVitalsAsCoworker({ placeOfDeath: "Mercy Hospice" }, { placeOfDeath: "Home" });

  await waitUntil(async () => (await readVitals()).version === 2);

  expect((await readVitals()).placeOfDeath).toBe("Mercy Hospice");
});

test("an edit to a field that a coworker changed stays queued as a conflict", async () => {
  device.goOffline();
  await saveVitals({ placeOfDeath: "Mercy Hospice" }, { placeOfDeath: "Home" });
  await saveVitalsAsCoworker({ placeOfDeath: "Mercy General" }, { placeOfDeath: "Home" });

  device.goOnline();
  await waitUntilSent(session);

  const [entry] = await readQueue(session.database);
  expect(entry.result.conflicts).toMatchObject([
    { serverValues: { placeOfDeath: "Mercy General" }, editedBy: team.staff.id },
  ]);
});

test("a pin is written directly to the user's own document", async () => {
  await session.queue.enqueue({
    mutationType: "setPin",
    orgId: team.orgId,
    caseId,
    documentId: caseId,
    changedFields: { pinnedAt: 1_000, isDeleted: false },
  });

  await waitUntilSent(session);

  expect(await readServerDocument(`pins/${team.director.id}_${caseId}`)).toMatchObject({
    pinnedAt: 1_000,
    version: 1,
  });
});
