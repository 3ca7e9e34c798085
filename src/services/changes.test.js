import { dismissDuplicate, updateCaseField } from "./cases.js";
import { markAnswered } from "./family.js";
import { editNote, markNotesRead } from "./notes.js";
import { unpinCase } from "./pins.js";
import { checkInTag } from "./scanEvents.js";
import { createTask, deleteTask, setTaskStatus } from "./tasks.js";

const CASE = { orgId: "org1", id: "case1", status: "active", lastInboundAt: 5 };
const CASE_IDS = { orgId: "org1", caseId: "case1" };
const NOTE = { ...CASE_IDS, id: "note1" };
const GENERAL_TASK = { orgId: "org1", id: "task1", status: "open" };

const captureChange = (save, ...args) => {
  const enqueue = jest.fn();
  save({ queue: { enqueue }, createId: () => "new" }, ...args);
  return enqueue.mock.lastCall[0];
};

test.each([
  ["updateCase", "case1", "case1", updateCaseField, [CASE, "status", "pending"]],
  ["dismissDuplicate", "case1", "case1", dismissDuplicate, [CASE, "case2"]],
  ["markAnswered", "case1", "case1", markAnswered, [CASE]],
  ["markNotesRead", "case1", "case1", markNotesRead, [CASE_IDS, 2]],
  ["setPin", "case1", "case1", unpinCase, [CASE_IDS]],
  ["checkInTag", "case1", "new", checkInTag, [CASE, { code: "FH-1", location: "Cooler" }]],
  ["editNote", "case1", "note1", editNote, [NOTE, { changedFields: { body: "Corrected" } }]],
  ["createTask", "case1", "new", createTask, [{ ...CASE_IDS, title: "Order flowers" }]],
  ["deleteTask", null, "task1", deleteTask, [GENERAL_TASK]],
])("%s has caseId %s and documentId %s", (mutationType, caseId, documentId, save, args) => {
  expect(captureChange(save, ...args)).toMatchObject({
    mutationType,
    orgId: "org1",
    caseId,
    documentId,
  });
});

test("an edit carries the value that the screen showed", () => {
  expect(captureChange(setTaskStatus, GENERAL_TASK, "done")).toMatchObject({
    changedFields: { status: "done" },
    baseValues: { status: "open" },
  });
});
