import { decodeSnapshot } from "../../domain/firestoreCodec.js";
import { getCasePath } from "../../domain/paths.js";
import { formatPersonName } from "../../domain/personName.js";
import { sendJson, streamSnapshots } from "./httpServer.js";

const MAX_LISTED_CASE_COUNT = 100;

const describeCase = (snapshot) => {
  const caseSummary = decodeSnapshot(snapshot);
  if (!caseSummary) return null;
  const { id, orgId, caseNumber, status } = caseSummary;
  return { id, orgId, caseNumber, status, name: formatPersonName(caseSummary) };
};

/** The routes that both pages use to choose and name a case. */
export const createCaseRoutes = (firestore) => ({
  "GET /api/cases": async (request, response) => {
    const query = firestore.collection("cases").orderBy("updatedAt", "desc");
    const { docs } = await query.limit(MAX_LISTED_CASE_COUNT).get();
    sendJson(response, 200, docs.map(describeCase));
  },
  "GET /api/case": ({ caseId }, response) =>
    streamSnapshots(response, firestore.doc(getCasePath(caseId)), describeCase),
});
