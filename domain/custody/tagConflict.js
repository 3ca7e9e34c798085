export const TAG_CONFLICT_REASON = "tag-taken";

/** `entry` is a queue entry. */
export const isTagConflict = ({ result }) => result?.reason === TAG_CONFLICT_REASON;
