import { decodeSnapshot } from "../../../domain/firestoreCodec.js";
import { relayMessage } from "./relayMessage.js";
import { postNote, RETRY_COLLECTION } from "./relayNote.js";

const MAX_QUEUED_AGE_MS = 2 * 60_000;
const BATCH_SIZE = 100;

const resumeMessages = async (relay, now) => {
  const { docs } = await relay.firestore
    .collectionGroup("messages")
    .where("state", "==", "queued")
    .where("updatedAt", "<", new Date(now - MAX_QUEUED_AGE_MS))
    .limit(BATCH_SIZE)
    .get();
  await Promise.all(docs.map((snapshot) => relayMessage(relay, decodeSnapshot(snapshot))));
};

// A note that fails again moves to the end, so that it cannot keep the others out of the batch.
const resumeNotes = async (relay, now) => {
  const { docs } = await relay.firestore
    .collection(RETRY_COLLECTION)
    .orderBy("failedAt")
    .limit(BATCH_SIZE)
    .get();
  await Promise.all(
    docs.map(async (retry) => {
      if (await postNote(relay, retry.get("address"))) await retry.ref.delete();
      else await retry.ref.set({ ...retry.data(), failedAt: new Date(now) });
    }),
  );
};

/** Continues the replies whose trigger was lost, and the notes that the portal did not accept. */
export const resumeDeliveries = async (relay, now) => {
  await Promise.all([resumeMessages(relay, now), resumeNotes(relay, now)]);
};
