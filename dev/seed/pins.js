import { encodeDocument } from "../../domain/firestoreCodec.js";
import { getPersonalPath } from "../../domain/paths.js";
import { HOUR_MS } from "./seeder.js";

const PINNED_CASE_IDS = ["margaret-oneill", "henri-belanger"];
const DIRECTOR_IDS = ["dana", "owen"];

/** Pins are written directly, as a phone writes them. */
export const seedPins = async ({ firestore, now }) => {
  for (const userId of DIRECTOR_IDS) {
    for (const [index, caseId] of PINNED_CASE_IDS.entries()) {
      const pinnedAt = now - (index + 1) * HOUR_MS;
      const pin = { userId, orgId: "alder-creek", caseId, pinnedAt, isDeleted: false };
      await firestore
        .doc(getPersonalPath("pins", userId, caseId))
        .set(encodeDocument({ ...pin, version: 1, updatedAt: pinnedAt }));
    }
  }
};
