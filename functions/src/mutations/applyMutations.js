import { getFirestore } from "firebase-admin/firestore";
import { HttpsError, onCall } from "firebase-functions/https";

import { MAX_BATCH_LENGTH, MAX_BATCH_MUTATION_COUNT } from "../../../domain/mutations/envelope.js";
import { requireUser } from "../auth/requireUser.js";
import { runBatch } from "./runBatch.js";

const parseBatch = (data) => {
  const mutations = data?.mutations;
  if (!Array.isArray(mutations)) {
    throw new HttpsError("invalid-argument", "mutations must be an array");
  }
  if (mutations.length > MAX_BATCH_MUTATION_COUNT) {
    throw new HttpsError(
      "invalid-argument",
      `mutations has ${mutations.length} items; the limit is ${MAX_BATCH_MUTATION_COUNT}`,
    );
  }
  const batchLength = JSON.stringify(mutations).length;
  if (batchLength > MAX_BATCH_LENGTH) {
    throw new HttpsError(
      "invalid-argument",
      `mutations has ${batchLength} characters of JSON; the limit is ${MAX_BATCH_LENGTH}`,
    );
  }
  return mutations;
};

export const applyMutations = onCall(async (request) => {
  const receivedAt = Date.now();
  const mutations = parseBatch(request.data);
  const firestore = getFirestore();
  const author = await requireUser(firestore, request);
  const response = await runBatch({ firestore, author, mutations, receivedAt });
  return { ...response, serverTime: Date.now() };
});
