import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { PaperProvider } from "react-native-paper";

import FakeDatePicker from "../../dev/fakes/FakeDatePicker";
import { createFakeAdapters } from "../../dev/fakes/index.js";
import { createNodeDatabase } from "../../dev/fakes/nodeDatabase.js";
import { lightTheme } from "../../src/constants/theme";
import { AdaptersContext } from "../../src/hooks/useAdapters";
import { OrganisationContext } from "../../src/hooks/useOrganisation";
import { SessionContext } from "../../src/hooks/useSession";
import { openUserDatabase } from "../../src/storage/openDatabase.js";

const ORGANISATION = {
  id: "org-1",
  country: "US",
  timeZone: "America/Los_Angeles",
  ancestryOptions: ["Irish", "Polish"],
};

/** What a form needs around it, on a real database and without a backend. */
export const createFormHarness = async () => {
  const directory = await mkdtemp(path.join(tmpdir(), "laurel-form-"));
  const adapters = {
    ...createFakeAdapters(),
    database: createNodeDatabase(directory),
    DatePicker: FakeDatePicker,
  };
  const session = {
    database: await openUserDatabase(adapters, "user-1"),
    getTime: adapters.clock.now,
  };

  const createWrapper = (overrides) => {
    const organisation = { ...ORGANISATION, ...overrides };
    const queryClient = new QueryClient({
      defaultOptions: { queries: { gcTime: Infinity, staleTime: Infinity } },
    });
    queryClient.setQueryData(["members", organisation.id], []);
    const Wrapper = ({ children }) => (
      <AdaptersContext value={adapters}>
        <SessionContext value={session}>
          <OrganisationContext value={organisation}>
            <QueryClientProvider client={queryClient}>
              <PaperProvider theme={lightTheme}>{children}</PaperProvider>
            </QueryClientProvider>
          </OrganisationContext>
        </SessionContext>
      </AdaptersContext>
    );
    return Wrapper;
  };

  const close = async () => {
    await session.database.close();
    await rm(directory, { recursive: true });
  };

  return { adapters, session, createWrapper, close };
};
