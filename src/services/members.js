import { listOrganisationDocuments } from "../storage/documents.js";

/** The staff directory by name, former staff (`isActive` false) included. */
export const listMembers = async ({ database }, orgId) => {
  const members = await listOrganisationDocuments(database, orgId, "members");
  return members.sort((first, second) => first.displayName.localeCompare(second.displayName));
};
