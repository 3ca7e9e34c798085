import { generateTagCode } from "../services/tags";
import { useAdapters } from "./useAdapters";
import { useOrganisation } from "./useOrganisation";
import { useSession } from "./useSession";

/** Returns `generateCode()`, which resolves with a short code to write on a blank tag. */
export const useCodeGenerator = () => {
  const session = useSession();
  const orgId = useOrganisation().id;
  const { random } = useAdapters();
  return () => generateTagCode(session, orgId, random);
};
