import { applyMutation } from "./mutations/applyMutation.js";
import { createBufferedStore } from "./mutations/bufferedStore.js";
import { appendRecord, getNotePath, joinNoteText } from "./note.js";

test("joinNoteText moves the mentions of the addition behind the original text", () => {
  const mention = { userId: "sam", name: "Sam Lee", start: 0 };

  expect(joinNoteText({ body: "First" }, { body: "@Sam Lee", mentions: [mention] })).toEqual({
    body: "First\n\n@Sam Lee",
    mentions: [{ ...mention, start: 7 }],
  });
});

test("the append form refuses an addition that takes the note over the limit", () => {
  const note = { body: "a".repeat(9_995) };

  expect(appendRecord.parseChanges({ body: "More" }, {}, { note }).issues).toEqual([
    { field: "body", message: expect.stringContaining("10,001 characters") },
  ]);
});

test("an append replayed over a snapshot that has it is not doubled", async () => {
  const path = getNotePath("case", "note");
  const snapshot = { path, body: "First\n\nMore", appendIds: ["append"] };
  const store = createBufferedStore({ get: async (key) => (key === path ? snapshot : null) });
  const mutation = {
    mutationType: "appendToNote",
    caseId: "case",
    documentId: "note",
    changedFields: { appendId: "append", body: "More" },
  };

  await applyMutation(store, mutation, { author: { id: "dana" }, time: 1 });

  expect((await store.get(path)).body).toBe("First\n\nMore");
});
