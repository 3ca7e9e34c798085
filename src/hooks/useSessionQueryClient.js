import { QueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";

const JOIN_RUNNING_READ = { cancelRefetch: false };

const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        // Queries read SQLite, so they work offline and go stale only through a change event.
        networkMode: "always",
        staleTime: Infinity,
        // A failed local read would fail again; the error boundary offers the way back.
        retry: false,
        throwOnError: true,
      },
      mutations: { networkMode: "always" },
    },
  });

// A change without a `caseId` or `path`, such as an erased cache, affects its whole collection.
const isWatched = (watches, change) =>
  watches.collections.includes(change.collection) &&
  ["caseId", "path"].every(
    (key) => !watches[key] || change[key] === undefined || change[key] === watches[key],
  );

/** Reads the enabled queries that were invalidated, or never read, while they were disabled. */
export const refetchOutdatedQueries = (queryClient) =>
  queryClient.refetchQueries(
    { type: "active", predicate: (query) => query.isStaleByTime(Infinity) },
    JOIN_RUNNING_READ,
  );

/** One QueryClient per session. Storage's change events invalidate the queries that watch them. */
export const useSessionQueryClient = (session) => {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const unsubscribe = session.database.subscribe(async (changes) => {
      const predicate = ({ meta }) =>
        Boolean(meta?.watches) && changes.some((change) => isWatched(meta.watches, change));
      // A read in flight may hold the old rows. It finishes first, so that a stream of changes
      // cannot starve it; any read that starts later already sees this change.
      const runningQueries = queryClient
        .getQueryCache()
        .findAll({ predicate, fetchStatus: "fetching" });
      await Promise.allSettled(runningQueries.map(({ promise }) => promise));
      await queryClient.invalidateQueries({ predicate }, JOIN_RUNNING_READ);
    });
    return () => {
      unsubscribe();
      queryClient.clear();
    };
  }, [session, queryClient]);

  return queryClient;
};
