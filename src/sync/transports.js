import { doc, runTransaction, serverTimestamp } from "firebase/firestore/lite";
import { httpsCallable } from "firebase/functions";

import { decodeSnapshot, encodeDocument } from "../../domain/firestoreCodec.js";
import { createBufferedStore } from "../../domain/mutations/bufferedStore.js";
import { groupMutations } from "../../domain/mutations/dependencies.js";
import { getHandler } from "../../domain/mutations/registry.js";
import { isTokenCurrent } from "../../domain/twoFactor.js";
import { fetchUser } from "./fetchUser.js";
import { withTimeout } from "./withTimeout.js";

// Both transports resolve with `{ results, documents }`, and reject when the answer is unknown.

export const REQUEST_TIMEOUT_MS = 20_000;

export const sendThroughFunction = async ({ functions }, mutations) => {
  const call = httpsCallable(functions, "applyMutations", { timeout: REQUEST_TIMEOUT_MS });
  return (await call({ mutations })).data;
};

// The realtime client would commit these one at a time, and hold up its listeners meanwhile.
const writePersonalDocument = (firestore, mutation) =>
  runTransaction(
    firestore,
    async (transaction) => {
      const store = createBufferedStore({
        get: async (path) => decodeSnapshot(await transaction.get(doc(firestore, path))),
      });
      await getHandler(mutation).apply(store, mutation);
      const [change] = store.getWrites();
      if (!change) return [];
      const document = { ...change, version: (await store.getSourceVersion(change.path)) + 1 };
      transaction.set(doc(firestore, document.path), {
        ...encodeDocument(document),
        updatedAt: serverTimestamp(),
      });
      return [{ ...document, updatedAt: mutation.createdAt + mutation.clockOffsetMs }];
    },
    // The sender retries with its own backoff.
    { maxAttempts: 1 },
  );

const sendPersonalGroup = async (firestore, mutations, response) => {
  for (const mutation of mutations) {
    try {
      const write = writePersonalDocument(firestore, mutation);
      response.documents.push(...(await withTimeout(write, REQUEST_TIMEOUT_MS)));
      response.results.push({ id: mutation.id, status: "applied" });
    } catch (error) {
      if (error.code !== "permission-denied") {
        response.results.push({ id: mutation.id, status: "deferred" });
        return;
      }
      response.results.push({
        id: mutation.id,
        status: "rejected",
        reason: "permission-denied",
        message: "You do not have permission to make this change.",
      });
    }
  }
};

// The rules refuse an outdated token as they refuse a write, but it must fail no mutation.
const assertTokenIsCurrent = async (firebase, claims) => {
  const user = await fetchUser(firebase);
  if (user && isTokenCurrent(claims, user)) return;
  const message = `The token of user ${claims.sub} is no longer current`;
  throw Object.assign(new Error(message), { code: "permission-denied" });
};

export const sendDirectly = async (firebase, mutations) => {
  const { auth, restFirestore } = firebase;
  // Read before the writes: the token may be replaced while they are being refused.
  const { claims } = await auth.currentUser.getIdTokenResult();
  const response = { results: [], documents: [] };
  await Promise.all(
    groupMutations(mutations).map((group) => sendPersonalGroup(restFirestore, group, response)),
  );
  if (response.results.some(({ status }) => status === "rejected")) {
    await assertTokenIsCurrent(firebase, claims);
  }
  return response;
};
