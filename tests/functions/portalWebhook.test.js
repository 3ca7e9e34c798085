import { randomUUID } from "node:crypto";

import { getFunctionUrl } from "../../dev/emulatorUrls.js";
import { getTestPorts } from "../../dev/environment.js";
import { MAX_BODY_BYTES } from "../../functions/src/portal/webhook.js";
import { getAdmin } from "../support/backend.js";
import {
  createMember,
  createTeam,
  listServerDocuments,
  readServerDocument,
} from "../support/mutations.js";
import { createInboundEvent, postToWebhook } from "../support/portal.js";
import { writeServerDocuments } from "../support/serverDocuments.js";

const HOUR_MS = 3_600_000;

let orgId, director, staff, caseId;

const readCase = () => readServerDocument(`cases/${caseId}`);
const listMessages = () => listServerDocuments(`cases/${caseId}/messages`);
const listNotifications = () => listServerDocuments("notifications", { caseId });
const listRecipientIds = async () => (await listNotifications()).map(({ userId }) => userId).sort();

const writePin = (userId, isDeleted = false) =>
  writeServerDocuments([{ path: `pins/${userId}_${caseId}`, userId, orgId, caseId, isDeleted }]);

const markAnswered = (answeredAt) =>
  staff.apply({ mutationType: "markAnswered", caseId, changedFields: { answeredAt } });

beforeAll(async () => {
  ({ orgId, director, staff } = await createTeam());
});

beforeEach(async () => {
  caseId = await director.createCase({ lastName: randomUUID() });
});

test("a webhook delivered twice stores one message and one notification", async () => {
  const event = createInboundEvent(caseId);

  const responses = await Promise.all([postToWebhook(event), postToWebhook(event)]);

  expect(responses.map(({ status }) => status).sort()).toEqual(["duplicate", "stored"]);
  expect(await listMessages()).toMatchObject([
    { orgId, direction: "in", senderName: "Claire O’Neill", body: event.body, version: 1 },
  ]);
  expect(await listNotifications()).toMatchObject([
    {
      userId: director.id,
      kind: "family_message",
      targetPath: `cases/${caseId}/family`,
      actorId: null,
      senderName: "Claire O’Neill",
      excerpt: event.body,
      read: false,
      version: 1,
    },
  ]);
});

test("a higher version corrects the message without a second notification", async () => {
  const event = createInboundEvent(caseId);
  await postToWebhook(event);

  await postToWebhook({ ...event, version: 2, body: "Two photo tables?" });

  expect(await listMessages()).toMatchObject([{ body: "Two photo tables?", version: 2 }]);
  expect(await listNotifications()).toMatchObject([{ version: 1 }]);
});

test("the director and those who pinned the case are each notified once", async () => {
  await Promise.all([writePin(director.id), writePin(staff.id)]);

  await postToWebhook(createInboundEvent(caseId));

  expect(await listRecipientIds()).toEqual([director.id, staff.id].sort());
});

test("a removed pin and a former member are not notified", async () => {
  const formerMember = await createMember(orgId, { role: "staff" });
  const memberPath = `organisations/${orgId}/members/${formerMember.id}`;
  await getAdmin().firestore.doc(memberPath).update({ isActive: false });
  await Promise.all([writePin(staff.id, true), writePin(formerMember.id)]);

  await postToWebhook(createInboundEvent(caseId));

  expect(await listRecipientIds()).toEqual([director.id]);
});

test("a case without a director notifies its creator", async () => {
  caseId = await staff.createCase({ lastName: randomUUID() });

  await postToWebhook(createInboundEvent(caseId));

  expect(await listRecipientIds()).toEqual([staff.id]);
});

test("a message that ends in half an emoji is stored", async () => {
  await postToWebhook(createInboundEvent(caseId, { body: "Thank you \ud83d" }));

  expect(await listMessages()).toMatchObject([{ body: "Thank you \ufffd" }]);
});

test("a closed case still receives messages", async () => {
  await getAdmin().firestore.doc(`cases/${caseId}`).update({ status: "closed" });

  expect(await postToWebhook(createInboundEvent(caseId))).toMatchObject({ status: "stored" });
});

test("a message marks the case as awaiting a reply, in a new version", async () => {
  const { version } = await readCase();

  await postToWebhook(createInboundEvent(caseId));

  expect(await readCase()).toMatchObject({ isAwaitingReply: true, version: version + 1 });
});

test("markAnswered ends the wait", async () => {
  await postToWebhook(createInboundEvent(caseId));

  await markAnswered((await readCase()).lastInboundAt);

  expect(await readCase()).toMatchObject({ isAwaitingReply: false });
});

test("markAnswered does not cover a message that its author had not seen", async () => {
  await postToWebhook(createInboundEvent(caseId));
  const { lastInboundAt } = await readCase();
  await postToWebhook(createInboundEvent(caseId));

  await markAnswered(lastInboundAt);

  expect(await readCase()).toMatchObject({ isAwaitingReply: true });
});

test.each([
  ["a bad signature", 401, "invalid-signature", {}, { key: "another-key" }],
  ["an old timestamp", 401, "expired-timestamp", {}, { now: Date.now() - HOUR_MS }],
  ["an unknown case", 404, "unknown-case", { caseId: "missing" }],
  ["an oversized body", 413, "body-too-large", { body: "a".repeat(MAX_BODY_BYTES) }],
  ["a blank message", 400, "invalid-event", { body: " " }],
  ["an outbound event type", 400, "invalid-event", { type: "message.sent" }],
  ["a path as its id", 400, "invalid-event", { id: "a/b" }],
])("%s gets %i and stores nothing", async (...row) => {
  const [, statusCode, error, fields, options] = row;

  const response = await postToWebhook(createInboundEvent(caseId, fields), options);

  expect(response).toEqual({ statusCode, error, message: expect.any(String) });
  expect(await listMessages()).toEqual([]);
});

test.each([
  ["GET", 405],
  ["POST", 401],
])("an empty %s request gets %i", async (method, statusCode) => {
  const response = await fetch(getFunctionUrl(getTestPorts(), "portalWebhook"), { method });

  expect(response.status).toBe(statusCode);
});
