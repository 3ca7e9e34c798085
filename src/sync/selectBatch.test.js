import { MAX_BATCH_LENGTH, MAX_BATCH_MUTATION_COUNT } from "../../domain/mutations/envelope.js";
import { selectBatch } from "./selectBatch.js";

const createEntry = (id, changedFields, overrides) => {
  const { state = "waiting", ...fields } = overrides ?? {};
  return {
    state,
    mutation: { id, mutationType: "updateVitals", caseId: "a", changedFields, ...fields },
  };
};

const createEntries = (count, changedFields) =>
  Array.from({ length: count }, (_, index) => createEntry(`m${index}`, changedFields));

const selectIds = (entries) => selectBatch(entries, 0).map(({ id }) => id);

test("a conflict holds back later edits of its field only", () => {
  const entries = [
    createEntry("conflict", { sex: "X" }, { state: "conflict" }),
    createEntry("sameField", { sex: "Male" }),
    createEntry("otherField", { dob: "1941-03-12" }),
  ];

  expect(selectIds(entries)).toEqual(["otherField"]);
});

test("a refused new case holds back the edits of that case only", () => {
  const entries = [
    createEntry("creation", {}, { mutationType: "createCase", state: "failed" }),
    createEntry("sameCase", { sex: "X" }),
    createEntry("otherCase", { sex: "X" }, { caseId: "b" }),
  ];

  expect(selectIds(entries)).toEqual(["otherCase"]);
});

test("an edit depends on the previous edit of its field", () => {
  const batch = selectBatch(createEntries(3, { sex: "X" }), 0);

  expect(batch.map(({ dependsOn }) => dependsOn)).toEqual([[], ["m0"], ["m1"]]);
});

test.each([
  [0, MAX_BATCH_MUTATION_COUNT],
  [1, MAX_BATCH_MUTATION_COUNT / 2],
  [50, 1],
])("after %i failures a batch holds %i mutations", (failureCount, expectedCount) => {
  expect(selectBatch(createEntries(300, { sex: "X" }), failureCount)).toHaveLength(expectedCount);
});

test("a batch stays within the length limit", () => {
  const entries = createEntries(10, { causeOfDeath: "a".repeat(MAX_BATCH_LENGTH / 4) });

  expect(selectBatch(entries, 0)).toHaveLength(3);
});
