import { screen } from "@testing-library/react-native";

import { launchSignedIn } from "../support/app";
import { createTeam } from "../support/mutations";
import { addPastMessages, openFamily } from "./pages/family";
import { addPastNotes, openNotes } from "./pages/notes";

const PAGE_SIZE = 30;

describe.each([
  { noun: "notes", newestText: "Note 0", addDocuments: addPastNotes, openTab: openNotes },
  { noun: "messages", newestText: "Message 0", addDocuments: addPastMessages, openTab: openFamily },
])("$noun offline", ({ noun, newestText, addDocuments, openTab }) => {
  const offlineNotice = `Older ${noun} need a connection.`;

  const openOffline = async (documentCount, intervalMs) => {
    const { orgId, director } = await createTeam();
    const caseId = await director.createCase();
    await addDocuments({ orgId, caseId, authorId: director.id }, documentCount, intervalMs);
    const phone = await launchSignedIn(director);
    await openTab();
    await screen.findByText(newestText);
    await phone.goOffline();
    await screen.findAllByText(/^Offline/);
  };

  test("a connection is asked for when the phone lacks an older one", async () => {
    await openOffline(PAGE_SIZE + 1);

    expect(screen.getByText(offlineNotice)).toBeOnTheScreen();
  });

  test("no connection is asked for when they fill exactly one page", async () => {
    await openOffline(PAGE_SIZE);

    expect(screen.queryByText(offlineNotice)).not.toBeOnTheScreen();
  });

  test("no connection is asked for when the listener has delivered the older ones", async () => {
    // All were written within the overlap before the listener's cursor.
    await openOffline(PAGE_SIZE + 4, 100);

    expect(screen.queryByText(offlineNotice)).not.toBeOnTheScreen();
  });
});
