import { decodeSnapshot } from "../../domain/firestoreCodec.js";
import { CASE_RECORD_ID, getCasePath, getCaseRecordPath } from "../../domain/paths.js";
import { vitalsRecord } from "../../domain/vitals.js";
import { getAuthUrl, getFunctionUrl } from "../emulatorUrls.js";
import { createMutation } from "../mutations.js";
import { createCaseRoutes } from "./caseRoutes.js";
import { sendJson, streamSnapshots } from "./httpServer.js";

const FIELD_NAMES = ["firstName", "middleName", "lastName", "dob", "dod", "placeOfDeath"];

const describeVitals = (snapshot) => {
  const vitals = decodeSnapshot(snapshot) ?? {};
  return FIELD_NAMES.map((name) => ({
    name,
    label: vitalsRecord.getField(name).label,
    value: vitals[name] ?? null,
    baseValues: Object.fromEntries(
      vitalsRecord.getFieldGroup(name).map((member) => [member, vitals[member] ?? null]),
    ),
  }));
};

const describeNotes = ({ docs }) =>
  docs.map(decodeSnapshot).map(({ body, createdAt }) => ({ body, time: createdAt }));

const postJson = async (url, body, headers) => {
  const response = await fetch(url, {
    method: "POST",
    headers: { "content-type": "application/json", ...headers },
    body: JSON.stringify(body),
  });
  const json = await response.json();
  if (!response.ok) throw new Error(json.error.message);
  return json;
};

export const createOfficeRoutes = ({ auth, firestore, ports }) => {
  /** The office writes as the organisation's admin, or as the case's creator if it has none. */
  const findAuthorId = async ({ orgId, createdBy }) => {
    const members = firestore.collection(`organisations/${orgId}/members`);
    const { docs } = await members.where("role", "==", "admin").where("isActive", "==", true).get();
    return docs[0]?.id ?? createdBy;
  };

  const createIdToken = async (userId) => {
    const { idToken } = await postJson(getAuthUrl(ports, "signInWithCustomToken"), {
      token: await auth.createCustomToken(userId),
      returnSecureToken: true,
    });
    return idToken;
  };

  const editVitals = async ({ caseId, rawBody }, response) => {
    const { changedFields, baseValues } = JSON.parse(rawBody);
    const caseSummary = decodeSnapshot(await firestore.doc(getCasePath(caseId)).get());
    const authorId = await findAuthorId(caseSummary);
    const mutation = createMutation(authorId, {
      mutationType: "updateVitals",
      orgId: caseSummary.orgId,
      caseId,
      documentId: CASE_RECORD_ID,
      changedFields,
      baseValues,
    });
    const { result } = await postJson(
      getFunctionUrl(ports, "applyMutations"),
      { data: { mutations: [mutation] } },
      { authorization: `Bearer ${await createIdToken(authorId)}` },
    );
    sendJson(response, 200, result.results[0]);
  };

  return {
    ...createCaseRoutes(firestore),
    "GET /api/vitals": ({ caseId }, response) =>
      streamSnapshots(response, firestore.doc(getCaseRecordPath(caseId, "vitals")), describeVitals),
    "POST /api/vitals": editVitals,
    "GET /api/notes": ({ caseId }, response) => {
      const notes = firestore.collection(`${getCasePath(caseId)}/notes`);
      streamSnapshots(response, notes.orderBy("createdAt", "desc").limit(10), describeNotes);
    },
  };
};
