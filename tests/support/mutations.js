import { randomUUID } from "node:crypto";

import { createMutation } from "../../dev/mutations.js";
import { decodeSnapshot } from "../../domain/firestoreCodec.js";
import { callFunction, createOrganisation, createUser, getAdmin, getIdToken } from "./backend.js";

export const readServerDocument = async (path) =>
  decodeSnapshot(await getAdmin().firestore.doc(path).get());

/** The documents of the collection at `path` that equal every entry of `filters`. */
export const listServerDocuments = async (path, filters = {}) => {
  let query = getAdmin().firestore.collection(path);
  for (const [field, value] of Object.entries(filters)) query = query.where(field, "==", value);
  return (await query.get()).docs.map(decodeSnapshot);
};

/** A member of `orgId` who writes through `applyMutations`, as the office or another phone does. */
export const createMember = async (orgId, profile) => {
  const user = await createUser({ orgIds: [orgId], ...profile });
  const idToken = await getIdToken(user);

  const sendBatch = (...changes) => {
    const mutations = changes.map((change) => createMutation(user.id, { orgId, ...change }));
    return callFunction("applyMutations", { mutations }, idToken);
  };

  /** Resolves with the result, whatever its status. */
  const send = async (change) => (await sendBatch(change)).results[0];

  /** For arranging a test: throws unless every change applies. */
  const apply = async (...changes) => {
    const { results } = await sendBatch(...changes);
    const failure = results.find(({ status }) => status !== "applied");
    if (failure) throw new Error(`Mutation was not applied: ${JSON.stringify(failure)}`);
  };

  const createCase = async (fields) => {
    const caseId = randomUUID();
    const changedFields = {
      caseType: "burial",
      firstName: "Margaret",
      lastName: "O’Neill",
      dod: "2025-01-08",
      ...fields,
    };
    await apply({ mutationType: "createCase", caseId, changedFields });
    return caseId;
  };

  return { ...user, idToken, sendBatch, send, apply, createCase };
};

/** A new organisation with the director Dana Whitlock and the staff member Luis Ortega. */
export const createTeam = async (organisationOverrides) => {
  const organisation = await createOrganisation(organisationOverrides);
  const [director, staff] = await Promise.all([
    createMember(organisation.id, { role: "director", displayName: "Dana Whitlock" }),
    createMember(organisation.id, { role: "staff", displayName: "Luis Ortega" }),
  ]);
  return { organisation, orgId: organisation.id, director, staff };
};
