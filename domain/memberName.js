/** `members` is the staff directory, which keeps former staff. */
export const getMemberName = (members, userId) =>
  members.find(({ id }) => id === userId)?.displayName ?? "A coworker";
