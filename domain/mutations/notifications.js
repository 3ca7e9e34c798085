import { readMembers } from "./members.js";

/**
 * For a handler's `finalize` step: notifies each active member in `userIds` once, never the
 * author. `fields` holds `kind` and `targetPath`, and no government number.
 */
export const notifyMembers = async (store, mutation, context, userIds, fields) => {
  const { id, authorId, orgId, caseId } = mutation;
  const recipientIds = userIds.filter((userId) => userId !== authorId);
  for (const member of await readMembers(store, orgId, recipientIds)) {
    store.set(`notifications/${authorId}_${id}_${member.id}`, {
      ...fields,
      userId: member.id,
      orgId,
      caseId,
      actorId: authorId,
      read: false,
      createdAt: context.receivedAt,
    });
  }
};
