import { NavigationContext } from "@react-navigation/native";
import { notifyManager, QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook, waitFor } from "@testing-library/react-native";
import mitt from "mitt";

import { useLocalQuery } from "./useLocalQuery";
import { SessionContext } from "./useSession";
import { useSessionQueryClient } from "./useSessionQueryClient";

// React Query otherwise notifies in a timer, outside `act`.
notifyManager.setScheduler(queueMicrotask);

const CHANGE = { collection: "tasks", caseId: "case" };

const renderQuery = (watches, read) => {
  const events = mitt();
  const createSubscriber = (name) => (listener) => {
    events.on(name, listener);
    return () => events.off(name, listener);
  };
  const emit = (...event) => act(async () => events.emit(...event));
  let isFocused = true;
  const session = { database: { subscribe: createSubscriber("change") } };
  const navigation = {
    isFocused: () => isFocused,
    addListener: (name, listener) => createSubscriber(name)(listener),
  };
  const Providers = ({ children }) => (
    <SessionContext value={session}>
      <QueryClientProvider client={useSessionQueryClient(session)}>
        <NavigationContext value={navigation}>{children}</NavigationContext>
      </QueryClientProvider>
    </SessionContext>
  );
  const { result } = renderHook(
    () => useLocalQuery({ queryKey: ["tasks"], read, watches, gcTime: Infinity }).data,
    { wrapper: Providers },
  );
  return {
    waitForData: (data) => waitFor(() => expect(result.current).toBe(data)),
    emitChange: () => emit("change", [CHANGE]),
    blur: () => {
      isFocused = false;
    },
    focus: () => {
      isFocused = true;
      return emit("focus");
    },
  };
};

const createRead = () => jest.fn().mockResolvedValueOnce("old").mockResolvedValue("new");

const renderCoveredQuery = async (watches, read) => {
  const query = renderQuery(watches, read);
  await query.waitForData("old");
  query.blur();
  return query;
};

test("a covered screen does not read a whole collection again", async () => {
  const read = createRead();
  const query = await renderCoveredQuery({ collections: ["tasks"] }, read);

  await query.emitChange();

  expect(read).toHaveBeenCalledTimes(1);
});

test("a screen shows what changed while it was covered", async () => {
  const query = await renderCoveredQuery({ collections: ["tasks"] }, createRead());
  await query.emitChange();

  await query.focus();

  await query.waitForData("new");
});

test("a screen reads nothing on focus when nothing changed", async () => {
  const read = createRead();
  const query = await renderCoveredQuery({ collections: ["tasks"] }, read);

  await query.focus();

  expect(read).toHaveBeenCalledTimes(1);
});

test("a covered screen keeps one case's documents current", async () => {
  const query = await renderCoveredQuery({ collections: ["tasks"], caseId: "case" }, createRead());

  await query.emitChange();

  await query.waitForData("new");
});

test("a change during a covered screen's read shows on focus", async () => {
  let finishRead;
  const firstRead = new Promise((resolve) => (finishRead = resolve));
  const read = jest.fn().mockReturnValueOnce(firstRead).mockResolvedValue("new");
  const query = renderQuery({ collections: ["tasks"] }, read);
  query.blur();
  await query.emitChange();
  await act(async () => finishRead("old"));
  await query.waitForData("old");

  await query.focus();

  await query.waitForData("new");
});
