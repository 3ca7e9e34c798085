import Fuse from "fuse.js";

import { ALL_CASE_STATUSES } from "../../domain/caseListView.js";
import { MAX_NAME_LENGTH } from "../../domain/limits.js";
import { normalizeSearchText } from "../../domain/searchText.js";
import { CASE_PAGE_SIZE } from "./caseList.js";
import { getPlaceholders, readCaseRows } from "./caseRows.js";

const MAX_WORD_COUNT = 8;
const MAX_BIGRAM_COUNT = 32;
// fuse.js runs on the JavaScript thread, so it sees only this many candidates.
const MAX_CANDIDATE_COUNT = 40;
// 0.4 allows two wrong letters in five, which is what two swapped letters cost.
const FUSE_OPTIONS = {
  keys: ["search_text"],
  threshold: 0.4,
  ignoreLocation: true,
  ignoreFieldNorm: true,
  includeScore: true,
};

// instr, unlike LIKE, has no wildcards: "%" and "_" are text.
const CONTAINS = "(instr(search_text, ?) > 0)";
const OPEN_THEN_LATEST = "status = 'closed', sort_date DESC";

const joinContains = (fragments, operator) => fragments.map(() => CONTAINS).join(operator);

export const getSearchWords = (text) =>
  normalizeSearchText(text)
    .split(" ")
    .filter(Boolean)
    .slice(0, MAX_WORD_COUNT)
    .map((word) => word.slice(0, MAX_NAME_LENGTH));

const getPrefixes = (words) => words.map((word) => ` ${word}`);

/**
 * The latest `limit` cases of each status that hold all `fragments`, the best first. Each status is
 * a range of `case_index_by_date`, so its scan ends at the last match that it needs.
 */
const listLatestMatchIds = async ({ database }, { orgId, statuses, words, limit }, fragments) => {
  const selectLatest = `SELECT * FROM (
    SELECT id, status, sort_date, search_text FROM case_index
    WHERE org_id = ? AND status = ? AND ${joinContains(fragments, " AND ")}
    ORDER BY sort_date DESC LIMIT ?)`;
  const rows = await database.all(
    `SELECT id FROM (${statuses.map(() => selectLatest).join(" UNION ALL ")})
     ORDER BY ${joinContains(words, " + ")} DESC, ${OPEN_THEN_LATEST}`,
    [...statuses.flatMap((status) => [orgId, status, ...fragments, limit]), ...getPrefixes(words)],
  );
  return rows.map(({ id }) => id);
};

/** A name that starts with a typed word ranks above one that only contains it. */
const listExactMatches = async (session, search) => {
  const { words, limit } = search;
  const matchIds = await listLatestMatchIds(session, search, words);
  // A scan that ended early may have missed an older name that starts with the words.
  const prefixMatchIds =
    matchIds.length < limit ? [] : await listLatestMatchIds(session, search, getPrefixes(words));
  return readCaseRows(session, [...new Set([...prefixMatchIds, ...matchIds])].slice(0, limit));
};

const getBigrams = (word) => {
  const letters = [...` ${word} `];
  return letters.slice(1).map((letter, index) => letters[index] + letter);
};

/** One more part than `word` may have wrong letters, so that a near match holds one part whole. */
const splitIntoParts = (word) => {
  const letters = [...word];
  const partCount = Math.floor(letters.length * FUSE_OPTIONS.threshold) + 1;
  const getBoundary = (index) => Math.round((index * letters.length) / partCount);
  return Array.from({ length: partCount }, (_, index) =>
    letters.slice(getBoundary(index), getBoundary(index + 1)).join(""),
  );
};

/** The possible near matches that share the most letter pairs with `words`, wherever the typo is. */
const listCandidates = ({ database }, { orgId, statuses, words }) => {
  const partsByWord = words.map(splitIntoParts);
  const bigrams = [...new Set(words.flatMap(getBigrams))].slice(0, MAX_BIGRAM_COUNT);
  return database.all(
    `SELECT id, search_text FROM case_index
     WHERE org_id = ? AND status IN (${getPlaceholders(statuses)})
       AND ${partsByWord.map((parts) => `(${joinContains(parts, " OR ")})`).join(" AND ")}
     ORDER BY ${joinContains(bigrams, " + ")} DESC, ${OPEN_THEN_LATEST} LIMIT ?`,
    [orgId, ...statuses, ...partsByWord.flat(), ...bigrams, MAX_CANDIDATE_COUNT],
  );
};

const listNearMatches = async (session, search) => {
  const fuse = new Fuse(await listCandidates(session, search), FUSE_OPTIONS);
  const results = fuse.search({ $and: search.words.map((word) => ({ search_text: word })) });
  // Only the matches with the fewest wrong letters: the rest are rarely the name that was meant.
  const closestResults = results.filter(({ score }) => score === results[0].score);
  return readCaseRows(
    session,
    closestResults.slice(0, search.limit).map(({ item }) => item.id),
  );
};

/**
 * Returns the cases whose name or number holds every word of `text`, in any order. When there is
 * none it returns similar ones, with `isApproximate`. `text` has at least one word.
 */
export const searchCases = async (
  session,
  { orgId, text, statuses = ALL_CASE_STATUSES, limit = CASE_PAGE_SIZE },
) => {
  const search = { orgId, statuses, words: getSearchWords(text), limit };
  const cases = await listExactMatches(session, search);
  if (cases.length > 0) return { cases, isApproximate: false };
  return { cases: await listNearMatches(session, search), isApproximate: true };
};
