import { decodeSnapshot } from "../../domain/firestoreCodec.js";
import { getUserPath } from "../../domain/paths.js";
import { runBatch } from "../../functions/src/mutations/runBatch.js";
import { createMutation } from "../mutations.js";

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

/** Writes sample data through the server's own mutation code, so that it obeys every rule. */
export const createSeeder = ({ firestore, now }) => {
  /** Applies `changes` as `authorId` at the instant `time`. A change may set its own `createdAt`. */
  const apply = async (authorId, time, ...changes) => {
    const author = decodeSnapshot(await firestore.doc(getUserPath(authorId)).get());
    const mutations = changes.map((change) =>
      createMutation(authorId, { createdAt: time, ...change }),
    );
    const { results } = await runBatch({ firestore, author, mutations, receivedAt: time });
    const failure = results.find(({ status }) => status !== "applied");
    if (failure) throw new Error(`Seed mutation was not applied: ${JSON.stringify(failure)}`);
  };
  return { firestore, now, apply };
};
