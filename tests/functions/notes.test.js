import { randomUUID } from "node:crypto";

import { getNotePath } from "../../domain/note.js";
import { getCasePath, getMemberPath } from "../../domain/paths.js";
import { getAdmin } from "../support/backend.js";
import { createMention, listCaseNotifications } from "../support/mentions.js";
import {
  createMember,
  createTeam,
  listServerDocuments,
  readServerDocument,
} from "../support/mutations.js";

let orgId, director, staff, caseId;

beforeAll(async () => {
  ({ orgId, director, staff } = await createTeam());
});

beforeEach(async () => {
  caseId = await director.createCase();
});

const getChange = (mutationType, documentId, changedFields, baseValues = {}) => ({
  mutationType,
  caseId,
  documentId,
  changedFields,
  baseValues,
});

const getCreation = (fields) => getChange("createNote", randomUUID(), fields);

const getAppend = (noteId, body, mentions = []) =>
  getChange("appendToNote", noteId, { appendId: randomUUID(), body, mentions });

const createNote = async (fields = { body: "First" }) => {
  const change = getCreation(fields);
  await director.apply(change);
  return change.documentId;
};

const readNote = (noteId) => readServerDocument(getNotePath(caseId, noteId));

const closeCase = () => getAdmin().firestore.doc(getCasePath(caseId)).update({ status: "closed" });

const getMentionFields = (member) => ({
  body: `@${member.displayName} please call`,
  mentions: [createMention(member)],
});

describe("a new note", () => {
  test("is stored for the team only", async () => {
    expect(await readNote(await createNote())).toMatchObject({
      authorId: director.id,
      body: "First",
      mentionIds: [],
      editedAt: null,
      isSharedWithFamily: false,
    });
  });

  test("is counted by author on the case", async () => {
    await director.apply(getCreation({ body: "One" }), getCreation({ body: "Two" }));
    await staff.apply(getCreation({ body: "Three" }));

    const { noteCountByAuthor } = await readServerDocument(getCasePath(caseId));
    expect(noteCountByAuthor).toEqual({ [director.id]: 2, [staff.id]: 1 });
  });

  test("of 10,000 characters is saved whole", async () => {
    const body = "é".repeat(10_000);
    expect((await readNote(await createNote({ body }))).body).toBe(body);
  });

  test.each([
    ["10,001 characters", { body: "a".repeat(10_001) }, /10,001 characters/],
    ["only spaces", { body: "  " }, /Write the note/],
    ["an unknown field", { body: "Text", authorId: "someone" }, /authorId/],
  ])("with %s is refused", async (_, fields, message) => {
    expect(await director.send(getCreation(fields))).toMatchObject({
      reason: "invalid-fields",
      message: expect.stringMatching(message),
    });
  });
});

describe("changing a note", () => {
  test("an edit replaces the text and sets editedAt", async () => {
    const noteId = await createNote();
    await director.apply(getChange("editNote", noteId, { body: "Second" }, { body: "First" }));

    expect(await readNote(noteId)).toMatchObject({ body: "Second", editedAt: expect.any(Number) });
  });

  test("an edit that has not seen an append conflicts", async () => {
    const noteId = await createNote();
    await director.apply(getAppend(noteId, "More"));

    const result = await director.send(
      getChange("editNote", noteId, { body: "Second" }, { body: "First" }),
    );
    expect(result.conflicts).toMatchObject([{ serverValues: { body: "First\n\nMore" } }]);
  });

  test.each([
    ["editNote", { body: "Second" }],
    ["appendToNote", { appendId: "append", body: "More" }],
    ["shareNote", { isSharedWithFamily: true }],
  ])("%s by a coworker is refused", async (mutationType, fields) => {
    const result = await staff.send(getChange(mutationType, await createNote(), fields));
    expect(result).toMatchObject({ status: "rejected", reason: "not-author" });
  });

  test("appends from two phones both survive", async () => {
    const noteId = await createNote();
    await Promise.all(["Van", "Desk"].map((body) => director.apply(getAppend(noteId, body))));

    expect((await readNote(noteId)).body.split("\n\n").sort()).toEqual(["Desk", "First", "Van"]);
  });

  test("an append sent again under a new mutation id is added once", async () => {
    const noteId = await createNote();
    const append = getAppend(noteId, "More");
    await director.apply(append, append);

    expect((await readNote(noteId)).body).toBe("First\n\nMore");
  });

  test("an append that takes the note over 10,000 characters is refused", async () => {
    const noteId = await createNote({ body: "a".repeat(9_995) });

    expect(await director.send(getAppend(noteId, "More"))).toMatchObject({
      reason: "note-too-long",
      message: expect.stringContaining("10,001"),
    });
  });

  test("sharing does not mark the note as edited", async () => {
    const noteId = await createNote();
    await director.apply(getChange("shareNote", noteId, { isSharedWithFamily: true }));

    expect(await readNote(noteId)).toMatchObject({ isSharedWithFamily: true, editedAt: null });
  });

  test("audit events hold no note text", async () => {
    const noteId = await createNote({ body: "Private one" });
    await director.apply(
      getChange("editNote", noteId, { body: "Private two" }, { body: "Private one" }),
      getAppend(noteId, "Private three"),
    );

    const events = await listServerDocuments(`cases/${caseId}/auditEvents`, { documentId: noteId });
    expect(events).toHaveLength(3);
    expect(JSON.stringify(events)).not.toContain("Private");
  });
});

describe("on a closed case", () => {
  test("a note and an append made offline are kept", async () => {
    await closeCase();
    const noteId = await createNote();
    await director.apply(getAppend(noteId, "More"));

    expect((await readNote(noteId)).body).toBe("First\n\nMore");
  });

  test("an edit is refused", async () => {
    const noteId = await createNote();
    await closeCase();

    const result = await director.send(getChange("editNote", noteId, { body: "Second" }));
    expect(result.reason).toBe("case-closed");
  });
});

describe("mentions and tags", () => {
  test("a mention notifies the member, and never the author", async () => {
    await createNote({
      body: "@Luis Ortega @Dana Whitlock",
      mentions: [createMention(staff), createMention(director, 13)],
    });

    expect(await listCaseNotifications(caseId)).toMatchObject([
      { userId: staff.id, kind: "mention", targetPath: `cases/${caseId}/notes` },
    ]);
  });

  test("of two coworkers with one name only the chosen one is notified", async () => {
    const namesake = await createMember(orgId, { displayName: staff.displayName });
    await createNote(getMentionFields(namesake));

    expect(await listCaseNotifications(caseId)).toMatchObject([{ userId: namesake.id }]);
  });

  test("a member who is removed and mentioned again is notified once", async () => {
    const mentioning = getMentionFields(staff);
    const plain = { body: "Never mind", mentions: [] };
    const noteId = await createNote(mentioning);
    await director.apply(
      getChange("editNote", noteId, plain, mentioning),
      getChange("editNote", noteId, mentioning, plain),
    );

    expect(await listCaseNotifications(caseId)).toHaveLength(1);
  });

  test("a mention in an append notifies with the added text", async () => {
    const { body, mentions } = getMentionFields(staff);
    await director.apply(getAppend(await createNote(), body, mentions));

    expect(await listCaseNotifications(caseId)).toMatchObject([
      { userId: staff.id, excerpt: body },
    ]);
  });

  test("a member who is tagged and mentioned gets the tag alone", async () => {
    await createNote({ ...getMentionFields(staff), taggedIds: [staff.id] });

    expect(await listCaseNotifications(caseId)).toMatchObject([{ userId: staff.id, kind: "tag" }]);
  });

  test("the excerpt of a long note has 140 characters", async () => {
    await createNote({ body: "a".repeat(500), taggedIds: [staff.id] });

    const [{ excerpt }] = await listCaseNotifications(caseId);
    expect(excerpt).toHaveLength(140);
  });

  test("a mention of someone who has left is saved without a notification", async () => {
    const member = await createMember(orgId, { displayName: "Sam Lee" });
    await getAdmin().firestore.doc(getMemberPath(orgId, member.id)).update({ isActive: false });
    await createNote(getMentionFields(member));

    expect(await listCaseNotifications(caseId)).toEqual([]);
  });

  test("a mention of someone outside the organisation is refused", async () => {
    const fields = getMentionFields({ id: "outsider", displayName: "Sam Lee" });
    expect((await director.send(getCreation(fields))).reason).toBe("unknown-member");
  });

  test("51 mentions are refused with the limit", async () => {
    const mentions = Array.from({ length: 51 }, (_, index) => createMention(staff, index * 13));
    const result = await director.send(getCreation({ body: "@Luis Ortega ".repeat(51), mentions }));

    expect(result.message).toBe("The limit is 50 mentions.");
  });
});
