import { randomUUID } from "node:crypto";

import { logger } from "firebase-functions";

import { getTestPorts, PORTAL_SIGNING_KEY } from "../../dev/environment.js";
import { HOST } from "../../dev/ports.js";
import { getMessagePath } from "../../domain/family/message.js";
import { getNotePath } from "../../domain/note.js";
import { createPortalClient } from "../../functions/src/portal/portalClient.js";
import { relayMessage } from "../../functions/src/portal/relayMessage.js";
import { relayNoteChange } from "../../functions/src/portal/relayNote.js";
import { resumeDeliveries } from "../../functions/src/portal/resumeDeliveries.js";
import { getAdmin, waitUntil } from "../support/backend.js";
import { createTeam, listServerDocuments, readServerDocument } from "../support/mutations.js";
import {
  createInboundEvent,
  endPortalOutage,
  listPortalEntries,
  postToWebhook,
  startPortalOutage,
} from "../support/portal.js";
import { writeServerDocuments } from "../support/serverDocuments.js";

const HOUR_MS = 3_600_000;

let orgId, director, caseId, documentId, relay;

// The emulator delivers each trigger once and runs no schedule. The tests make the further calls
// with `relay`, whose `postEvent` records what they send.
const createRelay = () => {
  const url = `http://${HOST}:${getTestPorts().portal}`;
  const { postEvent } = createPortalClient({ url, signingKey: PORTAL_SIGNING_KEY });
  return { firestore: getAdmin().firestore, portal: { postEvent: jest.fn(postEvent) } };
};

const applyChange = (mutationType, changedFields = {}, baseValues = {}) =>
  director.apply({ mutationType, caseId, documentId, changedFields, baseValues });

const readCase = () => readServerDocument(`cases/${caseId}`);
const readMessage = () => readServerDocument(getMessagePath(caseId, documentId));
const readNote = () => readServerDocument(getNotePath(caseId, documentId));

const waitForState = (state) => waitUntil(async () => (await readMessage()).state === state);

const waitForPortalEntry = (isMatch) =>
  waitUntil(async () => (await listPortalEntries(caseId)).find(isMatch));

beforeAll(async () => {
  jest.spyOn(logger, "warn").mockImplementation();
  ({ orgId, director } = await createTeam());
});

beforeEach(async () => {
  caseId = await director.createCase({ lastName: randomUUID() });
  documentId = randomUUID();
  relay = createRelay();
});

describe("a reply", () => {
  const sendReply = () => applyChange("sendMessage", { body: "Yes, beside the guest book." });

  const redeliverFirstTrigger = async () =>
    relayMessage(relay, { ...(await readMessage()), state: "queued", attemptCount: 0, version: 1 });

  test("reaches the portal and is marked sent", async () => {
    await sendReply();

    await waitForState("sent");
    expect(await listPortalEntries(caseId)).toEqual([
      {
        type: "message.sent",
        id: documentId,
        version: 1,
        orgId,
        caseId,
        authorName: "Dana Whitlock",
        body: "Yes, beside the guest book.",
        sentAt: new Date((await readMessage()).sentAt).toISOString(),
      },
    ]);
  });

  test("is posted once when its trigger is delivered twice", async () => {
    await sendReply();
    await waitForState("sent");

    await redeliverFirstTrigger();

    expect(relay.portal.postEvent).not.toHaveBeenCalled();
    expect(await listPortalEntries(caseId)).toHaveLength(1);
    expect(await readMessage()).toMatchObject({ state: "sent", version: 2 });
  });

  test("ends the family's wait once it is delivered", async () => {
    await postToWebhook(createInboundEvent(caseId));

    await sendReply();

    await waitForState("sent");
    expect(await readCase()).toMatchObject({ isAwaitingReply: false });
  });

  test("fails after three attempts, a repeated trigger included, and leaves the family waiting", async () => {
    await postToWebhook(createInboundEvent(caseId));
    await startPortalOutage(caseId);

    await sendReply();
    await Promise.all([redeliverFirstTrigger(), redeliverFirstTrigger()]);

    await waitForState("failed");
    expect(await readMessage()).toMatchObject({ attemptCount: 3, version: 4 });
    expect(await readCase()).toMatchObject({ isAwaitingReply: true });
  });

  test("whose trigger was lost is delivered by the schedule", async () => {
    // No trigger matches this path, but the schedule's collection-group query does.
    const path = `untriggered/${caseId}/messages/${documentId}`;
    const time = Date.now() - HOUR_MS;
    const message = { path, orgId, caseId, direction: "out", authorId: director.id, body: "Yes" };
    await writeServerDocuments([
      { ...message, state: "queued", sentAt: time, updatedAt: time, version: 1 },
    ]);

    await resumeDeliveries(relay, Date.now());

    expect(await readServerDocument(path)).toMatchObject({ state: "sent" });
    expect(await listPortalEntries(caseId)).toMatchObject([{ body: "Yes" }]);
  });
});

describe("a note", () => {
  const shareNewNote = async () => {
    await applyChange("createNote", {
      body: "The obituary is approved.",
      isSharedWithFamily: true,
    });
    await waitForPortalEntry(({ type }) => type === "note.shared");
  };
  const unshareNote = () => applyChange("shareNote", { isSharedWithFamily: false });
  const waitForRetraction = () => waitForPortalEntry(({ type }) => type === "note.retracted");

  test("for the team only never reaches the portal", async () => {
    await applyChange("createNote", { body: "The invoice is unpaid." });
    const createdNote = await readNote();
    await applyChange("appendToNote", { appendId: randomUUID(), body: "Do not mention it yet." });

    await relayNoteChange(relay, null, createdNote);
    await relayNoteChange(relay, createdNote, await readNote());

    expect(relay.portal.postEvent).not.toHaveBeenCalled();
    // A later, shared note shows that the emulator's triggers have run.
    documentId = randomUUID();
    await shareNewNote();
    expect(await listPortalEntries(caseId)).toMatchObject([{ id: documentId }]);
  });

  test("that is shared appears once when its trigger is delivered twice", async () => {
    await shareNewNote();

    await relayNoteChange(relay, null, await readNote());

    expect(await listPortalEntries(caseId)).toMatchObject([
      { id: documentId, body: "The obituary is approved.", authorName: "Dana Whitlock" },
    ]);
  });

  test("that is shared follows its edits", async () => {
    await shareNewNote();

    await applyChange("appendToNote", { appendId: randomUUID(), body: "It runs on Tuesday." });

    const entry = await waitForPortalEntry(({ editedAt }) => editedAt);
    expect(entry.body).toBe("The obituary is approved.\n\nIt runs on Tuesday.");
  });

  test("is retracted, without its text, when it is unshared", async () => {
    await shareNewNote();

    await unshareNote();

    await waitForRetraction();
    expect(await listPortalEntries(caseId)).toEqual([
      { type: "note.retracted", id: documentId, version: 2, orgId, caseId },
    ]);
  });

  test("is retracted when the office erases it", async () => {
    await shareNewNote();

    await getAdmin().firestore.doc(getNotePath(caseId, documentId)).delete();

    expect(await waitForRetraction()).toMatchObject({ id: documentId, version: 2 });
  });

  test("stays retracted when its sharing trigger is delivered late", async () => {
    await shareNewNote();
    const sharedNote = await readNote();
    await unshareNote();

    await relayNoteChange(relay, null, sharedNote);

    expect(relay.portal.postEvent.mock.calls).toMatchObject([[{ type: "note.retracted" }]]);
  });

  test("unshared during an outage is retracted by the schedule", async () => {
    const listRetries = () => listServerDocuments("portalRetries", { "address.caseId": caseId });
    await shareNewNote();
    await startPortalOutage(caseId);
    await unshareNote();
    await waitUntil(async () => (await listRetries()).length > 0);
    await endPortalOutage(caseId);

    await resumeDeliveries(relay, Date.now());

    expect(await listPortalEntries(caseId)).toMatchObject([{ type: "note.retracted" }]);
    expect(await listRetries()).toEqual([]);
  });
});
