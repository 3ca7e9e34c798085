const joinNames = (names) => names.filter(Boolean).join(" ");

/** Returns the everyday name: "Margaret O’Neill". */
export const formatPersonName = ({ firstName, lastName, suffix }) =>
  joinNames([firstName, lastName, suffix]);

/** Returns the name with every part: "Margaret Anne O’Neill". */
export const formatLegalName = ({ firstName, middleName, lastName, suffix }) =>
  joinNames([firstName, middleName, lastName, suffix]);

const SUFFIX_PATTERN = /,?\s+(jr|sr|ii|iii|iv)\.?$/i;

/** Returns the first letters of the first and last words of `displayName`, ignoring a suffix. */
export const getInitials = (displayName) => {
  const words = (displayName ?? "").trim().replace(SUFFIX_PATTERN, "").split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words[words.length - 1]] : words;
  return outerWords.map(([firstLetter = ""]) => firstLetter.toUpperCase()).join("");
};
