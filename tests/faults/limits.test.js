import { randomUUID } from "node:crypto";

import {
  MAX_MESSAGE_LENGTH,
  MAX_MULTILINE_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_TEXT_LENGTH,
} from "../../domain/limits.js";
import { MAX_MENTION_COUNT } from "../../domain/mentions.js";
import {
  MAX_BATCH_LENGTH,
  MAX_BATCH_MUTATION_COUNT,
  MAX_MUTATION_LENGTH,
} from "../../domain/mutations/envelope.js";
import { readQueue } from "../../src/storage/queueRows.js";
import { waitUntilSent } from "../support/session.js";
import { createSyncedPhone } from "./support/phone.js";

// tests/functions/applyMutations.test.js covers requests that are past the limits as a whole.

let phone;

const createChange = (mutationType, changedFields) => ({
  mutationType,
  orgId: phone.team.orgId,
  caseId: phone.caseId,
  documentId: randomUUID(),
  baseVersion: 1_000,
  changedFields,
});

const createMentions = (count) => {
  const mentions = Array.from({ length: count }, (_, index) => ({
    userId: phone.team.director.id,
    name: "Dana",
    start: index * "@Dana ".length,
  }));
  return { body: "@Dana ".repeat(count).trim(), mentions };
};

const repeatText = (field) => (length) => ({ [field]: "a".repeat(length) });

beforeAll(async () => {
  phone = await createSyncedPhone();
});

afterAll(() => phone.close());

test.each([
  ["a name", MAX_NAME_LENGTH, "updateVitals", repeatText("middleName")],
  ["a line of text", MAX_TEXT_LENGTH, "updateVitals", repeatText("countyOfDeath")],
  ["multi-line text", MAX_MULTILINE_LENGTH, "updateIntake", repeatText("accessNotes")],
  ["a note", MAX_NOTE_LENGTH, "createNote", repeatText("body")],
  ["a reply", MAX_MESSAGE_LENGTH, "sendMessage", repeatText("body")],
  ["mentions", MAX_MENTION_COUNT, "createNote", createMentions],
])(
  "%s past %i is refused with the limit, and the rest of the batch applies",
  async (_, limit, mutationType, createFields) => {
    const changes = [limit + 1, limit].map((size) =>
      createChange(mutationType, createFields(size)),
    );

    const { results } = await phone.team.staff.sendBatch(...changes);

    expect(results).toMatchObject([
      { status: "rejected", message: expect.stringContaining(limit.toLocaleString("en-US")) },
      { status: "applied" },
    ]);
  },
);

test("the phone refuses to queue a mutation that the server could never accept", async () => {
  await expect(phone.saveNote("a".repeat(MAX_MUTATION_LENGTH))).rejects.toThrow(
    `MAX_MUTATION_LENGTH ${MAX_MUTATION_LENGTH}`,
  );

  expect(await readQueue(phone.session.database)).toEqual([]);
});

test.each([
  ["count", MAX_BATCH_MUTATION_COUNT + 1, 1],
  ["length", MAX_BATCH_LENGTH / MAX_NOTE_LENGTH + 1, MAX_NOTE_LENGTH],
])("a queue past a request's %s limit is sent in several", async (_, count, textLength) => {
  const notes = "a".repeat(textLength);
  const caseId = await phone.team.director.createCase();
  const change = { ...createChange("updateService", { notes }), caseId, documentId: "main" };

  await phone.session.queue.enqueue(...Array(count).fill(change));

  await waitUntilSent(phone.session);
  expect(await readQueue(phone.session.database)).toEqual([]);
});

test("half of a surrogate pair, which Firestore cannot store, does not stop the queue", async () => {
  await phone.saveNote("Flowers \ud83c");

  await waitUntilSent(phone.session);

  expect(await phone.listServerNotes()).toContain("Flowers \ufffd");
});
