import {
  encodeGeneratedCode,
  formatTagCode,
  GENERATED_CODE_LENGTH,
  getTagPath,
  sortTags,
} from "../../domain/custody/tags.js";
import { getCasePath } from "../../domain/paths.js";
import { formatPersonName } from "../../domain/personName.js";
import {
  listCaseDocuments,
  listOpenDocuments,
  readDocument,
  readDocuments,
} from "../storage/documents.js";

/** Returns `{ tag, caseSummary }`, both null for an unassigned `code`. Two primary-key reads. */
export const lookUpTag = async ({ database }, orgId, code) => {
  const tag = await readDocument(database, getTagPath(orgId, code));
  if (!tag?.caseId) return { tag: null, caseSummary: null };
  return { tag, caseSummary: await readDocument(database, getCasePath(tag.caseId)) };
};

/** Rejects with a `userMessage` when this phone knows `code` as someone's tag. */
export const assertCodeIsUnassigned = async (session, orgId, code) => {
  const { tag, caseSummary } = await lookUpTag(session, orgId, code);
  if (!tag) return;
  const holderName = caseSummary ? formatPersonName(caseSummary) : "another case";
  throw Object.assign(new Error(`Tag is already assigned: id=${tag.id} caseId=${tag.caseId}`), {
    userMessage: `Tag ${formatTagCode(code)} is already assigned to ${holderName}. Use another tag.`,
  });
};

export const listTagsInCare = async ({ database }, caseId) =>
  sortTags(await listCaseDocuments(database, caseId, "tags")).filter(({ isInCare }) => isInCare);

/** Returns `[{ tag, caseSummary }]` for everything in the organisation's care. */
export const listOrganisationTagsInCare = async ({ database }, orgId) => {
  const tags = await listOpenDocuments(database, orgId, "tags");
  const cases = await readDocuments(
    database,
    tags.map(({ caseId }) => getCasePath(caseId)),
  );
  const caseById = new Map(cases.map((caseSummary) => [caseSummary.id, caseSummary]));
  return tags.map((tag) => ({ tag, caseSummary: caseById.get(tag.caseId) ?? null }));
};

/** Returns a short code that no tag on this phone has. */
export const generateTagCode = async ({ database }, orgId, random) => {
  let code;
  do {
    code = encodeGeneratedCode(random.getBytes(GENERATED_CODE_LENGTH));
  } while (await readDocument(database, getTagPath(orgId, code)));
  return code;
};
