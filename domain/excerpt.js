import { maskNumbersInText } from "./governmentNumber.js";

const MAX_EXCERPT_LENGTH = 140;

/** The start of `text` on one line and without government numbers, for a notification. */
export const createExcerpt = (text) => {
  const line = maskNumbersInText(text.trim().replace(/\s+/g, " "));
  if (line.length <= MAX_EXCERPT_LENGTH) return line;
  // The cut must not leave half of a surrogate pair.
  return `${line.slice(0, MAX_EXCERPT_LENGTH - 1).replace(/[\ud800-\udbff]$/, "")}…`;
};
