import {
  encodeGeneratedCode,
  GENERATED_CODE_LENGTH,
  getTagPath,
  sortTags,
} from "../../domain/custody/tags.js";
import { getCasePath } from "../../domain/paths.js";
import { listCaseDocuments, listOpenDocuments, readDocument } from "../storage/documents.js";

/** Returns `{ tag, caseSummary }`, both null for an unassigned `code`. Two primary-key reads. */
export const lookUpTag = async ({ database }, orgId, code) => {
  const tag = await readDocument(database, getTagPath(orgId, code));
  if (!tag?.caseId) return { tag: null, caseSummary: null };
  return { tag, caseSummary: await readDocument(database, getCasePath(tag.caseId)) };
};

export const listTagsInCare = async ({ database }, caseId) =>
  sortTags(await listCaseDocuments(database, caseId, "tags")).filter(({ isInCare }) => isInCare);

/** Returns `[{ tag, caseSummary }]` for everything in the organisation's care. */
export const listOrganisationTagsInCare = async ({ database }, orgId) => {
  const tags = await listOpenDocuments(database, orgId, "tags");
  return Promise.all(
    tags.map(async (tag) => ({
      tag,
      caseSummary: await readDocument(database, getCasePath(tag.caseId)),
    })),
  );
};

/** Returns a short code that no tag on this phone has. */
export const generateTagCode = async ({ database }, orgId, random) => {
  let code;
  do {
    code = encodeGeneratedCode(random.getBytes(GENERATED_CODE_LENGTH));
  } while (await readDocument(database, getTagPath(orgId, code)));
  return code;
};
