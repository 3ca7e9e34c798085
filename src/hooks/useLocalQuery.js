import { useQuery } from "@tanstack/react-query";

import { useSession } from "./useSession";

/**
 * Reads SQLite through `read(session)`, and reads again when what it `watches` changes:
 * `{ collections, caseId?, path? }`. Other options go to `useQuery`.
 */
export const useLocalQuery = ({ read, watches, ...options }) => {
  const session = useSession();
  return useQuery({ queryFn: () => read(session), meta: { watches }, ...options });
};
