// Text with mentions is `{ text, mentions }`. The text is plain, so that the office system and the
// portal can show it as it is. Each mention is `{ userId, name, start }`: "@" and `name` stand at
// index `start` of the text. Mentions are in text order.
import { normalizeSearchText } from "./searchText.js";

export const MAX_MENTION_COUNT = 50;
export const MENTION_LIMIT_ERROR = `The limit is ${MAX_MENTION_COUNT} mentions.`;
export const EMPTY_MENTION_TEXT = { text: "", mentions: [] };

const MAX_QUERY_LENGTH = 40;
// "@" starts a word, so "name@example.com" does not match.
const QUERY_PATTERN = /(?:^|[\s([{"“‘,;:–—])@((?:[^\s@][^\n@]*)?)$/;

const getMentionEnd = ({ start, name }) => start + "@".length + name.length;

const shiftMention = (mention, offset) => ({ ...mention, start: mention.start + offset });

export const listMentionIds = (mentions) => [...new Set(mentions.map(({ userId }) => userId))];

/** Leaves out the mentions that the text no longer holds, as after an edit by the office system. */
export const createMentionText = (text, mentions) => ({
  text: text ?? "",
  mentions: (mentions ?? []).filter(({ name, start }) => text?.startsWith(`@${name}`, start)),
});

export const areMentionsInOrder = (mentions) =>
  mentions.every(({ start }, index) => index === 0 || start >= getMentionEnd(mentions[index - 1]));

/** Returns `[{ text, start, userId? }]`, which covers the whole text. */
export const splitMentionText = ({ text, mentions }) => {
  const segments = [];
  let index = 0;
  for (const mention of mentions) {
    const { userId, name, start } = mention;
    segments.push({ text: text.slice(index, start), start: index });
    segments.push({ text: `@${name}`, start, userId });
    index = getMentionEnd(mention);
  }
  segments.push({ text: text.slice(index), start: index });
  return segments.filter((segment) => segment.text !== "");
};

/** Replaces the range from `start` to `end` of `value`. A mention that it cuts becomes plain text. */
export const replaceRange = (value, { start, end }, replacement) => {
  const offset = replacement.text.length - (end - start);
  return {
    text: value.text.slice(0, start) + replacement.text + value.text.slice(end),
    mentions: [
      ...value.mentions.filter((mention) => getMentionEnd(mention) <= start),
      ...replacement.mentions.map((mention) => shiftMention(mention, start)),
      ...value.mentions
        .filter((mention) => mention.start >= end)
        .map((mention) => shiftMention(mention, offset)),
    ],
  };
};

const countWhile = (maxCount, isMatch) => {
  let count = 0;
  while (count < maxCount && isMatch(count)) count += 1;
  return count;
};

// Repeated text, such as two mentions with one name, fits several ranges. The cursor decides.
const findChangedRange = (oldText, newText, cursorIndex) => {
  const sharedLength = Math.min(oldText.length, newText.length);
  const prefixLength = countWhile(sharedLength, (index) => oldText[index] === newText[index]);
  const suffixLength = countWhile(
    sharedLength,
    (index) => oldText.at(-1 - index) === newText.at(-1 - index),
  );
  const start = Math.min(prefixLength, Math.max(cursorIndex, sharedLength - suffixLength));
  return { start, end: oldText.length - Math.min(suffixLength, sharedLength - start) };
};

/** Follows an input's change to `newText`, made at `cursorIndex`. Returns `{ value, cursorIndex }`. */
export const applyTextChange = (value, newText, cursorIndex) => {
  const range = findChangedRange(value.text, newText, cursorIndex);
  const newEnd = range.end + newText.length - value.text.length;
  const replacement = { text: newText.slice(range.start, newEnd), mentions: [] };
  return { value: replaceRange(value, range, replacement), cursorIndex: newEnd };
};

/** The unfinished mention that ends at `cursorIndex`, as `{ start, end, text }`, or null. */
export const findMentionQuery = ({ text, mentions }, cursorIndex) => {
  const queryText = text.slice(0, cursorIndex).match(QUERY_PATTERN)?.[1];
  if (queryText === undefined || queryText.length > MAX_QUERY_LENGTH) return null;
  const start = cursorIndex - queryText.length - "@".length;
  if (mentions.some((mention) => mention.start === start)) return null;
  return { start, end: cursorIndex, text: queryText };
};

/** The `members` with a word in their name that begins with `queryText`. */
export const matchMembers = (members, queryText) => {
  const searchText = ` ${normalizeSearchText(queryText)}`;
  return members.filter(({ displayName }) =>
    ` ${normalizeSearchText(displayName)}`.includes(searchText),
  );
};

/** Replaces `query` with a mention of `member` and a space. Returns `{ value, cursorIndex }`. */
export const insertMention = (value, query, member) => {
  const name = member.displayName;
  const end = value.text[query.end] === " " ? query.end + 1 : query.end;
  const replacement = { text: `@${name} `, mentions: [{ userId: member.id, name, start: 0 }] };
  return {
    value: replaceRange(value, { start: query.start, end }, replacement),
    cursorIndex: query.start + replacement.text.length,
  };
};
