import { sortTags } from "./tags.js";

/**
 * The tag that says where the person is: one in our care, or else the last in `sortTags` order,
 * since cremated remains follow the body. Undefined before the decedent is tagged.
 */
export const findDecedentTag = (tags) => {
  const decedentTags = sortTags(tags).filter(({ kind, status }) => kind === "decedent" && status);
  return decedentTags.find(({ isInCare }) => isInCare) ?? decedentTags.at(-1);
};
