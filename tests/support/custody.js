import { randomUUID } from "node:crypto";
import { millisecondsInHour } from "date-fns/constants";

import { COMPLETE_CHECKLIST } from "../../dev/seed/cremationChecklist.js";
import { getTagPath } from "../../domain/custody/tags.js";
import { sortEvents } from "../../domain/custody/tagState.js";
import { createTeam, listServerDocuments, readServerDocument } from "./mutations.js";

/**
 * A new case with builders for its custody changes. Each takes the fields that differ from the
 * default, and optionally envelope fields such as `createdAt`.
 */
export const createTrackedCase = async ({ orgId, director }, caseFields) => {
  const caseId = await director.createCase(caseFields);
  const code = `FH-${randomUUID().slice(0, 6).toUpperCase()}`;
  const createBuilder = (mutationType, defaultFields) => (fields, envelope) => ({
    mutationType,
    caseId,
    documentId: randomUUID(),
    changedFields: { code, ...defaultFields, ...fields },
    ...envelope,
  });
  const createVoid = createBuilder("voidScanEvent", { reason: "Wrong button" });
  return {
    caseId,
    code,
    createAssignment: createBuilder("assignTag", { kind: "decedent", location: "Removal vehicle" }),
    createCheckIn: createBuilder("checkInTag", { location: "Cooler" }),
    createVerification: createBuilder("verifyIdentity", { isMatch: true }),
    createCremation: createBuilder("sendToCremation", COMPLETE_CHECKLIST),
    createRelease: createBuilder("releaseTag", {
      recipientName: "Claire O’Neill",
      recipientRelationship: "Daughter",
    }),
    createRemainsReceipt: createBuilder("receiveRemains", {
      code: `${code}-R`,
      discNumber: "4471",
      container: "Walnut urn",
      location: "Chapel",
    }),
    createVoid: ({ documentId, changedFields }, fields) =>
      createVoid({ code: changedFields.code, voidedEventId: documentId, ...fields }),
    readTag: (tagCode = code) => readServerDocument(getTagPath(orgId, tagCode)),
    listEvents: async () => sortEvents(await listServerDocuments("scanEvents", { caseId })),
  };
};

/** A new team, and a case whose decedent the staff member tagged five hours ago. */
export const createTeamWithTaggedCase = async (caseFields) => {
  const team = await createTeam();
  const trackedCase = await createTrackedCase(team, caseFields);
  await team.staff.apply(
    trackedCase.createAssignment({}, { createdAt: Date.now() - 5 * millisecondsInHour }),
  );
  return { ...team, ...trackedCase };
};
