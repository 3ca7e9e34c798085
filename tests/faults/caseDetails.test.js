import { getCaseRecordPath } from "../../domain/paths.js";
import { readCaseDetailState } from "../../src/services/caseDetails.js";
import { readDocument } from "../../src/storage/documents.js";
import { getFeedMarkerKey } from "../../src/storage/syncMarkers.js";
import { getAdmin } from "../support/backend.js";
import { createDevice } from "../support/device.js";
import { createTeam } from "../support/mutations.js";
import { openSession, waitUntilLive } from "../support/session.js";
import { waitUntil } from "../support/waitUntil.js";

const HOUR_MS = 3_600_000;

let team, caseId, device, session;

const readVitals = () => readDocument(session.database, getCaseRecordPath(caseId, "vitals"));
const isVitalsLoaded = async () => (await readCaseDetailState(session, caseId, "vitals")).isLoaded;
const updateServerDocument = (path, fields) => getAdmin().firestore.doc(path).update(fields);

// The vitals of `caseId` are then older than the listener's cursor, so only a fetch brings them.
const ageVitals = async () => {
  const updatedAt = new Date(Date.now() - HOUR_MS);
  await updateServerDocument(getCaseRecordPath(caseId, "vitals"), { updatedAt });
  await team.director.createCase({ lastName: "Greene" });
};

const startSession = async () => {
  session = await openSession(device, team.director);
  await waitUntilLive(session, team.orgId);
};

beforeEach(async () => {
  team = await createTeam();
  caseId = await team.director.createCase({ placeOfDeath: "Home" });
  device = await createDevice();
});

afterEach(async () => {
  await session.close();
  await device.close();
});

test("an open case's vitals are cached without the case being opened", async () => {
  await ageVitals();

  await startSession();

  await waitUntil(isVitalsLoaded);
  expect(await readVitals()).toMatchObject({ placeOfDeath: "Home" });
});

test("a closed case's vitals are fetched only when a screen requests them", async () => {
  await ageVitals();
  await updateServerDocument(`cases/${caseId}`, { status: "closed" });
  await startSession();
  expect(await readVitals()).toBeNull();

  session.sync.requestCaseDetails({ orgId: team.orgId, caseId, collection: "vitals" });

  await waitUntil(isVitalsLoaded);
  expect(await readVitals()).toMatchObject({ placeOfDeath: "Home" });
});

test("a listener that the server refuses resubscribes and catches up", async () => {
  await startSession();
  const isLive = () =>
    session.sync.feedStates.getSnapshot()[getFeedMarkerKey(team.orgId, "vitals")];
  const userPath = `users/${team.director.id}`;
  const editPlace = (from, to) =>
    team.staff.apply({
      mutationType: "updateVitals",
      caseId,
      changedFields: { placeOfDeath: to },
      baseValues: { placeOfDeath: from },
    });
  await updateServerDocument(userPath, { twoFactorEnabled: true });
  await editPlace("Home", "Mercy Hospice");
  await waitUntil(() => !isLive());

  await updateServerDocument(userPath, { twoFactorEnabled: false });

  await waitUntil(isLive);
  expect(await readVitals()).toMatchObject({ placeOfDeath: "Mercy Hospice" });
});
