import { randomUUID } from "node:crypto";

import { getMessagePath } from "../../domain/family/message.js";
import { updateReplyState } from "../../domain/mutations/replyState.js";
import { storeInboundMessage } from "../../functions/src/portal/inboundMessage.js";
import { createMessageEvent } from "../../functions/src/portal/relayMessage.js";
import { runStoreTransaction } from "../../functions/src/portal/serverStore.js";
import { createReceivedEvent } from "../standIns/inboundEvents.js";
import { storePortalEvent } from "../standIns/portalStore.js";
import { TEST_LOGINS } from "../testLogins.js";

const MINUTE_MS = 60_000;

// Name, relationship, phone, email. The first contact of a case is its informant.
const CONTACTS = {
  "margaret-oneill": [
    ["Claire O’Neill", "Daughter", "(503) 555-0134", "claire.oneill@example.com"],
    ["Sean O’Neill", "Son", "(503) 555-0172", null],
    ["Bridget Doyle", "Sister", null, "bridget.doyle@example.com"],
  ],
  "samuel-adeyemi": [["Folake Adeyemi", "Wife", "(503) 555-0118", "folake@example.com"]],
  "eleanor-kowalski": [["Peter Kowalski", "Son", "(503) 555-0151", "peter.k@example.com"]],
  "walter-greene": [["June Greene", "Sister", "(503) 555-0166", null]],
  "maria-guadalupe-de-la-cruz-ng": [
    [
      "Alejandra Concepción de la Cruz-Ng",
      "Granddaughter and executor",
      "(503) 555-0190 ext. 12",
      "alejandra.concepcion.delacruz@example.com",
    ],
  ],
  "frances-whitaker": [["Alan Whitaker", "Son", "(503) 555-0107", null]],
  "therese-gagnon": [["Luc Gagnon", "Son", "(418) 555-0143", "luc.gagnon@example.com"]],
};

const createInbound = (minutesAgo, body) => ({ minutesAgo, body });
const createReply = (minutesAgo, body, state = "sent") => ({ minutesAgo, body, state });

// The informant writes, and the case's director replies.
const THREADS = {
  "margaret-oneill": [
    createInbound(49, "Could we bring Mom’s blue cardigan tomorrow morning?"),
    createReply(36, "Of course. Any time after nine, and I’ll meet you at the front door."),
    createInbound(21, "Thank you. Is there room for a photo table?"),
    createReply(12, "Yes, beside the guest book.", "failed"),
  ],
  "samuel-adeyemi": [createInbound(95, "How many copies of the certificate should we order?")],
  "eleanor-kowalski": [
    createReply(2_900, "I am sorry for your loss, Peter. You can write to me here at any time."),
    createInbound(240, "My aunt arrives on Thursday. Could the viewing be that evening?"),
  ],
  "maria-guadalupe-de-la-cruz-ng": [
    createInbound(1_700, "May the mariachi play outside the church as we leave?"),
    createReply(1_650, "Yes. Father Molina has agreed, and we will hold the cars for them."),
  ],
  "frances-whitaker": [
    createInbound(14_000, "Thank you all for taking such good care of her."),
    createReply(13_900, "It was our privilege, Alan."),
  ],
};

const seedContacts = ({ apply }, { id: caseId, orgId, directorId, openedAt }) =>
  apply(
    directorId,
    openedAt + CONTACTS[caseId].length,
    ...CONTACTS[caseId].map(([name, relationship, phone, email], index) => ({
      mutationType: "addContact",
      orgId,
      caseId,
      documentId: randomUUID(),
      changedFields: { name, relationship, phone, email, isInformant: index === 0 },
      createdAt: openedAt + index,
    })),
  );

const seedInbound = async (firestore, { id: caseId }, { body, sentAt }) => {
  const [[senderName]] = CONTACTS[caseId];
  const event = createReceivedEvent({
    caseId,
    senderName,
    body,
    sentAt: new Date(sentAt).toISOString(),
  });
  await storeInboundMessage(firestore, { ...event, sentAt }, sentAt);
  await storePortalEvent(firestore, event);
};

// Written in its final state, because the relay would deliver a queued reply.
const seedReply = async (firestore, { id: caseId, orgId, directorId }, { body, sentAt, state }) => {
  const id = randomUUID();
  const path = getMessagePath(caseId, id);
  const message = { orgId, caseId, direction: "out", authorId: directorId, body, sentAt, state };
  await runStoreTransaction(firestore, [path], async (store) => {
    store.set(path, message);
    if (state === "sent") await updateReplyState(store, caseId, { answeredAt: sentAt });
  });
  if (state !== "sent") return;
  const authorName = TEST_LOGINS[directorId].displayName;
  await storePortalEvent(firestore, createMessageEvent({ ...message, id, version: 1 }, authorName));
};

export const seedFamily = async (seeder, cases) => {
  for (const seedCase of cases.filter(({ id }) => id in CONTACTS)) {
    await seedContacts(seeder, seedCase);
    for (const { minutesAgo, body, state } of THREADS[seedCase.id] ?? []) {
      const seedMessage = state ? seedReply : seedInbound;
      const sentAt = seeder.now - minutesAgo * MINUTE_MS;
      await seedMessage(seeder.firestore, seedCase, { body, sentAt, state });
    }
  }
};
