import { millisecondsInHour } from "date-fns/constants";

import { COLLECTIONS } from "../../domain/collections.js";
import { encodeDocument } from "../../domain/firestoreCodec.js";
import { getCasePath, getOrganisationPath } from "../../domain/paths.js";
import { readCaseDetailState } from "../../src/services/caseDetails.js";
import { listOpenDocuments } from "../../src/storage/documents.js";
import { getFeedMarkerKey, readMarker } from "../../src/storage/syncMarkers.js";
import { getAdmin } from "../support/backend.js";
import { createDevice } from "../support/device.js";
import { createTeam } from "../support/mutations.js";
import { openSession } from "../support/session.js";
import { waitUntil } from "../support/waitUntil.js";

const { backfillLimit } = COLLECTIONS.tasks;

let device, session, taskIds;

beforeAll(async () => {
  const { orgId, director } = await createTeam();
  const caseId = await director.createCase();
  const closedCaseId = `${caseId}-closed`;
  // The latest come first, so the last three are past the backfill.
  const tasks = [
    ...Array.from({ length: backfillLimit }, (_, index) => [`later-${index}`, closedCaseId]),
    ["ofClosedCase", closedCaseId],
    ["ofOpenCase", caseId],
    ["general", null],
  ];
  const { firestore } = getAdmin();
  const batch = firestore.batch();
  for (const [index, [id, taskCaseId]] of tasks.entries()) {
    const parentPath = taskCaseId ? getCasePath(taskCaseId) : getOrganisationPath(orgId);
    const updatedAt = Date.now() - (index + 1) * millisecondsInHour;
    batch.set(
      firestore.doc(`${parentPath}/tasks/${id}`),
      encodeDocument({ orgId, caseId: taskCaseId, status: "open", version: 1, updatedAt }),
    );
  }
  await batch.commit();

  device = await createDevice();
  session = await openSession(device, director);
  await waitUntil(async () => (await readCaseDetailState(session, caseId, "tasks")).isLoaded);
  const markerKey = getFeedMarkerKey(orgId, "tasks");
  await waitUntil(async () => (await readMarker(session.database, markerKey)).isBackfilled);
  taskIds = (await listOpenDocuments(session.database, orgId, "tasks")).map(({ id }) => id);
});

afterAll(async () => {
  await session.close();
  await device.close();
});

test.each(["general", "ofOpenCase"])("the first sync fetches the old unfinished task %s", (id) => {
  expect(taskIds).toContain(id);
});

test("the first sync does not fetch a closed case's old unfinished task", () => {
  expect(taskIds).not.toContain("ofClosedCase");
});
