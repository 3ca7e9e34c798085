import { screen, waitFor } from "@testing-library/react-native";

import { openUserDatabase } from "../../src/storage/openDatabase";
import { listCaseDocuments } from "../../src/storage/documents";
import { launchSignedIn, pressButton, typeText } from "../support/app";
import { getAdmin, waitUntil } from "../support/backend";
import { createTeam, listServerDocuments } from "../support/mutations";
import {
  createInboundEvent,
  endPortalOutage,
  listPortalEntries,
  postToWebhook,
  startPortalOutage,
} from "../support/portal";
import {
  addPastMessages,
  findReplyBox,
  openContacts,
  openFamily,
  sendReply,
  typeReply,
} from "./pages/family";

const QUESTION = "Is there room for a photo table?";
const REPLY = "Yes, beside the guest book.";

let orgId, director, caseId;

const launchOnFamily = async () => {
  const phone = await launchSignedIn(director);
  await openFamily();
  return phone;
};

const addServerContact = () =>
  director.apply({
    mutationType: "addContact",
    caseId,
    documentId: "claire",
    changedFields: { name: "Claire O’Neill", phone: "416.555.0134", email: "claire@example.com" },
  });

const waitForServerContact = (filters) =>
  waitUntil(async () => (await listServerDocuments(`cases/${caseId}/family`, filters))[0]);

beforeEach(async () => {
  ({ orgId, director } = await createTeam());
  caseId = await director.createCase();
});

test("acceptance 9: a reply to a family message shows sent and appears in the portal", async () => {
  await launchOnFamily();
  await postToWebhook(createInboundEvent(caseId, { body: QUESTION }));
  await screen.findByText(QUESTION);

  await sendReply(REPLY);

  expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
  expect(await listPortalEntries(caseId)).toMatchObject([{ body: REPLY }]);
});

test("a reply written offline stays queued through a relaunch, and is sent on reconnect", async () => {
  const phone = await launchOnFamily();
  await screen.findByText("No messages yet");
  await phone.goOffline();
  await sendReply(REPLY);
  await phone.relaunch();
  await openFamily();
  await screen.findByText(/· Queued$/);

  await phone.goOnline();

  expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
});

test("a reply that the portal refuses shows as not delivered, and Retry delivers it", async () => {
  await startPortalOutage(caseId);
  await launchOnFamily();
  await sendReply(REPLY);
  await screen.findByText(/· Not delivered$/);
  await endPortalOutage(caseId);

  await pressButton("Retry");

  expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
  expect(await listPortalEntries(caseId)).toMatchObject([{ body: REPLY }]);
});

test("a reply queued before the case closed is kept for review", async () => {
  const phone = await launchOnFamily();
  await screen.findByText("No messages yet");
  await phone.goOffline();
  await sendReply(REPLY);
  await getAdmin().firestore.doc(`cases/${caseId}`).update({ status: "closed", version: 9 });

  await phone.goOnline();

  expect(await screen.findByText(/· Not accepted$/)).toBeOnTheScreen();
  expect(screen.getByText(REPLY)).toBeOnTheScreen();
  expect(screen.queryByLabelText("Reply to the family")).toBeNull();
});

test("an unsent reply is still in the box after a relaunch", async () => {
  const phone = await launchOnFamily();
  await typeReply(REPLY);

  await phone.relaunch();
  await openFamily();

  await waitFor(async () => expect(await findReplyBox()).toHaveDisplayValue(REPLY));
});

test("a message that needs no reply stops the family counting as waiting", async () => {
  await postToWebhook(createInboundEvent(caseId, { body: "Thank you." }));
  await launchOnFamily();

  await pressButton("Mark as answered");

  await waitFor(async () =>
    expect(await listServerDocuments("cases", { orgId, isAwaitingReply: false })).toHaveLength(1),
  );
});

test("a new contact shows above the thread and reaches the server", async () => {
  await launchOnFamily();
  await pressButton("Add a family contact");
  await typeText("Name", "Sean O’Neill");
  await typeText("Relationship", "Son");
  await pressButton(/^Informant/, "switch");

  await pressButton("Save");

  expect(await screen.findByText("Son · Informant")).toBeOnTheScreen();
  expect(await waitForServerContact()).toMatchObject({ name: "Sean O’Neill", isInformant: true });
});

test("an edited contact reaches the server", async () => {
  await addServerContact();
  await launchOnFamily();
  await openContacts();
  await pressButton("Edit Claire O’Neill");
  await typeText("Relationship", "Daughter");

  await pressButton("Save");

  expect(await waitForServerContact({ version: 2 })).toMatchObject({ relationship: "Daughter" });
});

test("a removed contact leaves the list", async () => {
  await addServerContact();
  await launchOnFamily();
  await openContacts();
  await pressButton("Edit Claire O’Neill");

  await pressButton("Remove contact");
  await pressButton("Remove");

  expect(await screen.findByText("No family contacts")).toBeOnTheScreen();
});

test("a contact’s buttons call, text and email them", async () => {
  await addServerContact();
  const phone = await launchOnFamily();
  await openContacts();

  for (const verb of ["Text", "Call", "Email"]) await pressButton(`${verb} Claire O’Neill`);

  expect(phone.adapters.links.requests.map(({ url }) => url)).toEqual([
    "sms:+14165550134",
    "tel:+14165550134",
    "mailto:claire@example.com",
  ]);
});

test("a case with 500 messages reads one page to open, and one more for older ones", async () => {
  await addPastMessages({ orgId, caseId }, 500);
  const phone = await launchOnFamily();
  // Every message that the phone reads from the server is cached, so this counts its reads.
  const countCachedMessages = async () => {
    const database = await openUserDatabase(phone.adapters, director.id);
    const messages = await listCaseDocuments(database, caseId, "messages");
    await database.close();
    return messages.length;
  };

  await screen.findByText("Message 0");
  expect(await countCachedMessages()).toBe(30);

  await pressButton("Show older messages");
  await waitFor(async () => expect(await countCachedMessages()).toBe(60));
});
