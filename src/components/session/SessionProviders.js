import { QueryClientProvider } from "@tanstack/react-query";

import { SessionContext } from "../../hooks/useSession";
import { useSessionQueryClient } from "../../hooks/useSessionQueryClient";

/** Give it the user's id as `key`, so that no cached query outlives its session. */
const SessionProviders = ({ session, children }) => {
  const queryClient = useSessionQueryClient(session);
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
};

export default SessionProviders;
