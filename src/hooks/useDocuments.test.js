import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { renderHook, waitFor } from "@testing-library/react-native";

import { useCaseDocuments } from "./useDocuments";
import { SessionContext } from "./useSession";

/** Only the first read finishes, so a later one is loading for as long as the test runs. */
const renderLoadedNotes = async () => {
  const all = jest
    .fn()
    .mockResolvedValueOnce([{ data: JSON.stringify({ caseId: "case1" }) }])
    .mockReturnValue(new Promise(() => undefined));
  const session = { database: { all } };
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const wrapper = ({ children }) => (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
  const hook = renderHook(({ caseId, limit }) => useCaseDocuments(caseId, "notes", limit), {
    wrapper,
    initialProps: { caseId: "case1", limit: 30 },
  });
  await waitFor(() => expect(hook.result.current).toBeDefined());
  return hook;
};

test("keeps the rows while a longer page loads", async () => {
  const { result, rerender } = await renderLoadedNotes();

  rerender({ caseId: "case1", limit: 60 });

  expect(result.current).toEqual([{ caseId: "case1" }]);
});

test("shows no rows of the previous case while another loads", async () => {
  const { result, rerender } = await renderLoadedNotes();

  rerender({ caseId: "case2", limit: 30 });

  expect(result.current).toBeUndefined();
});
