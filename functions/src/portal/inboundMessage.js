import { createExcerpt } from "../../../domain/excerpt.js";
import { getMessagePath } from "../../../domain/family/message.js";
import { readMembers } from "../../../domain/mutations/members.js";
import { notifyMembers } from "../../../domain/mutations/notifications.js";
import { updateReplyState } from "../../../domain/mutations/replyState.js";
import { getCasePath } from "../../../domain/paths.js";
import { getCaseTargetPath } from "../../../domain/targetPath.js";
import { runStoreTransaction } from "./serverStore.js";

/** The director, or the case's creator when it has no active director, and those who pinned it. */
const listRecipientIds = async (store, { id: caseId, orgId, directorId, createdBy }) => {
  const [responsibleMember] = await readMembers(store, orgId, [directorId, createdBy]);
  const pins = await store.find("pins", { orgId, caseId });
  const pinnerIds = pins.filter(({ isDeleted }) => !isDeleted).map(({ userId }) => userId);
  return [responsibleMember?.id, ...pinnerIds];
};

const notifyRecipients = async (store, caseSummary, event, receivedAt) => {
  const { id: caseId, orgId } = caseSummary;
  const source = { id: `${caseId}_${event.id}`, authorId: null, orgId, caseId };
  await notifyMembers(store, source, { receivedAt }, await listRecipientIds(store, caseSummary), {
    kind: "family_message",
    targetPath: getCaseTargetPath(caseId, "family"),
    senderName: event.senderName,
    excerpt: createExcerpt(event.body),
  });
};

/** Resolves with "stored", "updated", "duplicate" or "unknown-case". */
export const storeInboundMessage = (firestore, event, receivedAt) => {
  const { caseId, senderName, body, version: portalVersion } = event;
  // The prefix keeps the portal's ids apart from those of replies.
  const path = getMessagePath(caseId, `portal-${event.id}`);

  return runStoreTransaction(firestore, [getCasePath(caseId), path], async (store) => {
    const caseSummary = await store.get(getCasePath(caseId));
    if (!caseSummary || caseSummary.isDeleted) return "unknown-case";

    const storedMessage = await store.get(path);
    if (storedMessage) {
      if (storedMessage.portalVersion >= portalVersion) return "duplicate";
      await store.update(path, { senderName, body, portalVersion });
      return "updated";
    }

    store.set(path, {
      orgId: caseSummary.orgId,
      caseId,
      direction: "in",
      authorId: null,
      senderName,
      body,
      sentAt: Math.min(event.sentAt, receivedAt),
      state: "sent",
      portalVersion,
    });
    // A message that the portal delivers late is still unanswered, whatever its `sentAt`.
    await updateReplyState(store, caseId, { lastInboundAt: receivedAt });
    await notifyRecipients(store, caseSummary, event, receivedAt);
    return "stored";
  });
};
