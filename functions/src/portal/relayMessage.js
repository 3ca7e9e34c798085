import { setTimeout as sleep } from "node:timers/promises";

import { MAX_DELIVERY_ATTEMPT_COUNT } from "../../../domain/family/message.js";
import { updateReplyState } from "../../../domain/mutations/replyState.js";
import { readAuthorName, readDocument, runStoreTransaction } from "./serverStore.js";

const RETRY_DELAY_STEP_MS = 1000;

export const createMessageEvent = (message, authorName) => ({
  type: "message.sent",
  id: message.id,
  version: message.version,
  orgId: message.orgId,
  caseId: message.caseId,
  authorName,
  body: message.body,
  sentAt: new Date(message.sentAt).toISOString(),
});

const recordDelivery = (firestore, { path, caseId, sentAt }) =>
  runStoreTransaction(firestore, [path], async (store) => {
    if ((await store.get(path))?.state === "sent") return;
    await store.update(path, { state: "sent" });
    await updateReplyState(store, caseId, { answeredAt: sentAt });
  });

const recordFailure = (firestore, { path, version, attemptCount = 0 }) =>
  runStoreTransaction(firestore, [path], async (store) => {
    if ((await store.get(path))?.version !== version) return;
    await store.update(path, {
      attemptCount: attemptCount + 1,
      state: attemptCount + 1 < MAX_DELIVERY_ATTEMPT_COUNT ? "queued" : "failed",
    });
  });

/**
 * Makes one delivery attempt for this version of `message`. Recording a failure writes the next
 * version, whose trigger makes the next attempt, so a repeated trigger is never counted twice.
 */
export const relayMessage = async ({ firestore, portal }, message) => {
  if (message?.direction !== "out" || message.state !== "queued") return;
  await sleep((message.attemptCount ?? 0) * RETRY_DELAY_STEP_MS);
  if ((await readDocument(firestore, message.path))?.version !== message.version) return;

  const event = createMessageEvent(message, await readAuthorName(firestore, message));
  if (await portal.postEvent(event)) await recordDelivery(firestore, message);
  else await recordFailure(firestore, message);
};
