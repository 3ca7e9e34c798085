import { ROLE_LABELS } from "../../../domain/roles";

/** The member's role or, when another of `members` has the same name and role, their email. */
export const describeCoworker = ({ id, displayName, role, email }, members) => {
  const isAmbiguous = members.some(
    (other) => other.id !== id && other.displayName === displayName && other.role === role,
  );
  return isAmbiguous && email ? email : ROLE_LABELS[role];
};
