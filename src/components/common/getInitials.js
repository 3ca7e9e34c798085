/** The first letters of the first and last word of `name`, or "" when it has no word. */
const getInitials = (name) => {
  const words = (name ?? "").split(/\s+/).filter(Boolean);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords.map((word) => Array.from(word)[0].toUpperCase()).join("");
};

export default getInitials;
