import { createExcerpt } from "../excerpt.js";
import { createMentionText, listMentionIds } from "../mentions.js";
import { getMemberPath } from "../paths.js";
import { getCaseTargetPath } from "../targetPath.js";
import { createRejection } from "./errors.js";
import { notifyMembers } from "./notifications.js";

/** Former staff pass, so that text written offline is not refused because someone has left. */
export const assertInDirectory = async (store, orgId, userIds) => {
  const members = await Promise.all(userIds.map((id) => store.get(getMemberPath(orgId, id))));
  if (members.includes(null)) {
    throw createRejection("unknown-member", "This names someone who is not in this organisation.");
  }
};

/** The `mentions` and `mentionIds` to store beside `text`. */
export const getMentionValues = (text, mentions) => {
  const heldMentions = createMentionText(text, mentions).mentions;
  return { mentions: heldMentions, mentionIds: listMentionIds(heldMentions) };
};

/**
 * For a `finalize` step. The document at `path` lists in `notifiedIds` everyone whom it has
 * notified, so a person who is removed and mentioned again is not notified twice.
 */
export const notifyOnce = async (store, mutation, context, { path, userIds, kind, tab, text }) => {
  const { notifiedIds = [] } = await store.get(path);
  const newIds = userIds.filter((userId) => !notifiedIds.includes(userId));
  if (newIds.length === 0) return;
  await store.update(path, { notifiedIds: [...notifiedIds, ...newIds] });
  await notifyMembers(store, mutation, context, newIds, {
    kind,
    targetPath: getCaseTargetPath(mutation.caseId, tab),
    excerpt: createExcerpt(text),
  });
};
