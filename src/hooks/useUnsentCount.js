import { countUnsentChanges } from "../services/account/outbox";
import { MUTATIONS } from "../storage/queueRows";
import { useLocalQuery } from "./useLocalQuery";

/** How many of the signed-in user's changes the server has not accepted. */
export const useUnsentCount = () =>
  useLocalQuery({
    queryKey: ["unsentCount"],
    read: ({ database }) => countUnsentChanges(database),
    watches: { collections: [MUTATIONS] },
  }).data ?? 0;
