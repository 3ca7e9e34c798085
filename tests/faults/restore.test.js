import { getCaseRecordPath, getOrganisationPath } from "../../domain/paths.js";
import { readDocument } from "../../src/storage/documents.js";
import { getAdmin } from "../support/backend.js";
import { readServerDocument } from "../support/mutations.js";
import { waitUntilLive, waitUntilSent } from "../support/session.js";
import { waitUntil } from "../support/waitUntil.js";
import { createSyncedPhone } from "./support/phone.js";

const HOUR_MS = 3_600_000;

let phone, vitalsPath, backup, laterCaseId;

// The backup is two hours old. An hour later the vitals were edited, and then a case was added.
const arrangeHistory = async ({ director }, caseId) => {
  vitalsPath = getCaseRecordPath(caseId, "vitals");
  const reference = getAdmin().firestore.doc(vitalsPath);
  backup = { ...(await reference.get()).data(), updatedAt: new Date(Date.now() - 2 * HOUR_MS) };
  const updatedAt = new Date(Date.now() - HOUR_MS);
  await reference.update({ placeOfDeath: "Mercy General", version: 2, updatedAt });
  laterCaseId = await director.createCase({ lastName: "Greene" });
};

const restoreBackup = async () => {
  const { firestore } = getAdmin();
  await firestore.doc(vitalsPath).set(backup);
  await firestore.recursiveDelete(firestore.doc(`cases/${laterCaseId}`));
  await firestore.doc(getOrganisationPath(phone.team.orgId)).update({ syncEpoch: 2 });
};

const waitUntilResynced = async () => {
  const { session, team } = phone;
  const readOrganisation = () => readDocument(session.database, getOrganisationPath(team.orgId));
  await waitUntil(async () => (await readOrganisation()).syncEpoch === 2);
  await waitUntilLive(session, team.orgId);
};

beforeEach(async () => {
  phone = await createSyncedPhone(arrangeHistory);
});

afterEach(() => phone.close());

test("a restored document replaces the phone's higher version", async () => {
  await restoreBackup();

  await waitUntilResynced();

  expect(await phone.readCachedVitals()).toMatchObject({ placeOfDeath: "Home", version: 1 });
});

test("a case that the backup lacks leaves the phone", async () => {
  await restoreBackup();

  await waitUntilResynced();

  expect(await readDocument(phone.session.database, `cases/${laterCaseId}`)).toBeNull();
});

test("a write that waits during the restore reaches the restored server", async () => {
  phone.device.goOffline();
  await phone.saveVitals({ countyOfDeath: "Linn" }, { countyOfDeath: null });
  await restoreBackup();

  phone.device.goOnline();

  await waitUntilSent(phone.session);
  await waitUntilResynced();
  const expectedVitals = { placeOfDeath: "Home", countyOfDeath: "Linn" };
  expect(await readServerDocument(vitalsPath)).toMatchObject(expectedVitals);
  expect(await phone.readCachedVitals()).toMatchObject(expectedVitals);
});
