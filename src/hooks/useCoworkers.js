import { useCurrentUser } from "./useCurrentUser";
import { useActiveMembers } from "./useMembers";

/** Current staff other than the signed-in user, by name. */
export const useCoworkers = () => {
  const userId = useCurrentUser().id;
  return useActiveMembers().filter(({ id }) => id !== userId);
};
