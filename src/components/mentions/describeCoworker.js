import { ROLE_LABELS } from "../../../domain/roles";

/** The member's role or, when another of `members` has the same name, their email address. */
export const describeCoworker = (member, members) => {
  const hasNamesake = members.some(
    ({ id, displayName }) => id !== member.id && displayName === member.displayName,
  );
  return hasNamesake && member.email ? member.email : ROLE_LABELS[member.role];
};
