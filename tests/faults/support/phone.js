import { getCaseRecordPath } from "../../../domain/paths.js";
import { readCaseDetailState } from "../../../src/services/caseDetails.js";
import { saveCaseRecord } from "../../../src/services/caseRecords.js";
import { createNote } from "../../../src/services/notes.js";
import { readDocument } from "../../../src/storage/documents.js";
import { createDevice } from "../../support/device.js";
import { createTeam, listServerDocuments } from "../../support/mutations.js";
import { openSession, waitUntilLive } from "../../support/session.js";
import { waitUntil } from "../../support/waitUntil.js";

/**
 * A new team with one case, and the staff member's device, in this process and fully synced.
 * `arrangeServer(team, caseId)` runs before the first sync.
 */
export const createSyncedPhone = async (arrangeServer) => {
  const team = await createTeam();
  const { orgId } = team;
  const caseId = await team.director.createCase({ placeOfDeath: "Home" });
  await arrangeServer?.(team, caseId);
  const device = await createDevice();
  const session = await openSession(device, team.staff);
  await waitUntilLive(session, orgId);
  await waitUntil(async () => (await readCaseDetailState(session, caseId, "vitals")).isLoaded);

  const phone = {
    team,
    caseId,
    device,
    session,
    saveNote: (body) => createNote(session, { orgId, caseId }, { body }),
    saveVitals: (changedFields, baseValues) =>
      saveCaseRecord(session, { orgId, caseId, collection: "vitals", changedFields, baseValues }),
    readCachedVitals: () => readDocument(session.database, getCaseRecordPath(caseId, "vitals")),
    listServerNotes: async () =>
      (await listServerDocuments(`cases/${caseId}/notes`)).map(({ body }) => body).sort(),
    close: async () => {
      await phone.session.close();
      await device.close();
    },
  };
  return phone;
};

/** Resolves with the error of the session's next failed attempt that has `code`. */
export const waitForSyncError = ({ sync }, code) =>
  new Promise((resolve) => {
    sync.events.on("error", (error) => error.code === code && resolve(error));
  });
