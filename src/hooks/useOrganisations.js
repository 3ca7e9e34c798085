import { listCachedOrganisations } from "../storage/documents";
import { useLocalQuery } from "./useLocalQuery";

/** The cached organisations that `user` belongs to, by name. Undefined until both are read. */
export const useOrganisations = (user) => {
  const { data } = useLocalQuery({
    queryKey: ["organisations"],
    read: ({ database }) => listCachedOrganisations(database),
    watches: { collections: ["organisations"] },
  });
  if (!user || !data) return undefined;
  return data
    .filter(({ id }) => user.orgIds.includes(id))
    .sort((first, second) => first.name.localeCompare(second.name));
};
