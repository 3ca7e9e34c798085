import { NavigationContext } from "@react-navigation/native";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { use, useEffect } from "react";

import { useSession } from "./useSession";
import { refetchOutdatedQueries } from "./useSessionQueryClient";

/**
 * Reads SQLite through `read(session)`, and reads again when what it `watches` changes:
 * `{ collections, caseId?, path? }`. Other options go to `useQuery`.
 *
 * A query without `caseId` or `path` is invalidated by changes from the whole organisation, so it
 * is not read while another screen covers its own.
 */
export const useLocalQuery = ({ read, watches, ...options }) => {
  const session = useSession();
  const queryClient = useQueryClient();
  const navigation = use(NavigationContext);
  const isPausable = Boolean(navigation) && !watches.caseId && !watches.path;

  useEffect(() => {
    if (!isPausable) return undefined;
    return navigation.addListener("focus", () => refetchOutdatedQueries(queryClient));
  }, [isPausable, navigation, queryClient]);

  return useQuery({
    queryFn: () => read(session),
    meta: { watches },
    // A callback, unlike `useIsFocused`, does not render the component again at each navigation.
    enabled: () => !isPausable || navigation.isFocused(),
    ...options,
  });
};
