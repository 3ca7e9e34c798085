import { getMemberPath } from "../paths.js";

/**
 * For a handler's `finalize` step: notifies each active member in `userIds` once, never the
 * author. `fields` holds `kind` and `targetPath`, and no government number.
 */
export const notifyMembers = async (store, mutation, context, userIds, fields) => {
  const { id, authorId, orgId, caseId } = mutation;
  const recipientIds = [...new Set(userIds)].filter((userId) => userId && userId !== authorId);
  const members = await Promise.all(
    recipientIds.map((userId) => store.get(getMemberPath(orgId, userId))),
  );
  for (const member of members.filter((candidate) => candidate?.isActive)) {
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
