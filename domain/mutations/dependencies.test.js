import { linkDependencies } from "./dependencies.js";

const createNoteChange = (mutationType, changedFields) => ({
  id: mutationType,
  mutationType,
  caseId: "case1",
  documentId: "note1",
  changedFields,
});

test.each(["editNote", "appendToNote"])("%s waits for the note to be unshared", (mutationType) => {
  const [, textChange] = linkDependencies([
    createNoteChange("shareNote", { isSharedWithFamily: false }),
    createNoteChange(mutationType, { body: "For the team only" }),
  ]);

  expect(textChange.dependsOn).toEqual(["shareNote"]);
});

test.each([
  [true, ["editNote"]],
  [false, []],
])("after an edit, isSharedWithFamily=%s depends on %j", (isSharedWithFamily, expectedIds) => {
  const [, sharingChange] = linkDependencies([
    createNoteChange("editNote", { body: "Corrected" }),
    createNoteChange("shareNote", { isSharedWithFamily }),
  ]);

  expect(sharingChange.dependsOn).toEqual(expectedIds);
});
