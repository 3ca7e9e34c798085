import { getMemberPath } from "../paths.js";
import { idSchema } from "./envelope.js";

/** The active members of the organisation among `userIds`, which may be unvalidated input. */
export const readMembers = async (store, orgId, userIds) => {
  const validIds = [...new Set(userIds)].filter((userId) => idSchema.safeParse(userId).success);
  const members = await Promise.all(
    validIds.map((userId) => store.get(getMemberPath(orgId, userId))),
  );
  return members.filter((member) => member?.isActive);
};
