import { listMembers } from "../services/members";
import { useLocalQuery } from "./useLocalQuery";
import { useOrganisation } from "./useOrganisation";

const NO_MEMBERS = [];

const useMembersQuery = (select) => {
  const orgId = useOrganisation().id;
  return useLocalQuery({
    queryKey: ["members", orgId],
    read: (session) => listMembers(session, orgId),
    watches: { collections: ["members"] },
    select,
  }).data;
};

const selectActiveMembers = (members) => members.filter(({ isActive }) => isActive);

const selectNamesById = (members) =>
  Object.fromEntries(members.map(({ id, displayName }) => [id, displayName]));

const NO_NAMES = {};

/** The directory by name, former staff included. */
export const useMembers = () => useMembersQuery() ?? NO_MEMBERS;

/** Current staff, by name. */
export const useActiveMembers = () => useMembersQuery(selectActiveMembers) ?? NO_MEMBERS;

/** Display names by user id, former staff included. */
export const useMemberNames = () => useMembersQuery(selectNamesById) ?? NO_NAMES;
