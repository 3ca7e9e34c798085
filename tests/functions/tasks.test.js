import { randomUUID } from "node:crypto";

import { getTaskPath } from "../../domain/task.js";
import { getAdmin } from "../support/backend.js";
import {
  createMember,
  createTeam,
  listServerDocuments,
  readServerDocument,
} from "../support/mutations.js";

const TASK_TEMPLATES = [
  { id: "certificate", caseTypeIds: ["burial", "cremation"], title: "File", dueDaysAfterDeath: 5 },
  { id: "permit", caseTypeIds: ["cremation"], title: "Get permit", dueDaysAfterDeath: 2 },
];

let orgId, director, staff;

beforeAll(async () => {
  ({ orgId, director, staff } = await createTeam({ taskTemplates: TASK_TEMPLATES }));
});

const getCreation = (fields, caseId = null) => ({
  mutationType: "createTask",
  caseId,
  documentId: randomUUID(),
  changedFields: { title: "Restock the van", ...fields },
});

const createTask = async (fields, caseId) => {
  const change = getCreation(fields, caseId);
  await director.apply(change);
  return { caseId: change.caseId, documentId: change.documentId };
};

const getUpdate = (task, changedFields, baseValues) => ({
  mutationType: "updateTask",
  ...task,
  changedFields,
  baseValues,
});

const getCompletion = (task) => getUpdate(task, { status: "done" }, { status: "open" });

const getDeletion = (task) => ({ mutationType: "deleteTask", ...task, changedFields: {} });

const readTask = ({ caseId, documentId }) =>
  readServerDocument(getTaskPath({ orgId, caseId, taskId: documentId }));

const readTaskStatuses = async (caseId) =>
  (await readServerDocument(`cases/${caseId}`)).taskStatuses;

const listNotifications = ({ documentId }) =>
  listServerDocuments("notifications", { targetPath: `tasks/${documentId}` });

describe("tasks", () => {
  test("a general task is stored open under its organisation", async () => {
    const task = await createTask({ title: "  Restock the van " });

    expect(await readTask(task)).toMatchObject({
      title: "Restock the van",
      status: "open",
      caseId: null,
      assigneeId: null,
      dueAt: null,
    });
  });

  test("the case summary follows the status of its task", async () => {
    const caseId = await director.createCase({ caseType: "pre-need", dod: null });
    const task = await createTask({}, caseId);

    await staff.apply(getCompletion(task));

    expect(await readTaskStatuses(caseId)).toEqual({ [task.documentId]: "done" });
  });

  test("two people completing one task is no conflict, and the first keeps the credit", async () => {
    const task = await createTask();
    await staff.apply(getCompletion(task));

    const result = await director.send(getCompletion(task));

    expect(result.status).toBe("applied");
    expect(await readTask(task)).toMatchObject({ status: "done", completedBy: staff.id });
  });

  test("two different titles conflict", async () => {
    const task = await createTask({ title: "Call" });
    await staff.apply(getUpdate(task, { title: "Call the florist" }, { title: "Call" }));

    const result = await director.send(getUpdate(task, { title: "Call Sam" }, { title: "Call" }));

    expect(result).toMatchObject({ status: "conflict", conflicts: [{ fields: ["title"] }] });
  });

  test.each([
    ["a blank title", { title: " " }, "title"],
    ["a title of 201 characters", { title: "x".repeat(201) }, "title"],
    ["an unknown status", { status: "finished" }, "status"],
    ["an assignee outside the organisation", { assigneeId: "nobody" }, "assigneeId"],
    ["an assignee that is no id", { assigneeId: "a/b" }, "assigneeId"],
    ["a due date that is no instant", { dueAt: "tomorrow" }, "dueAt"],
    ["an unknown field", { completedBy: "dana" }, "completedBy"],
  ])("%s is refused", async (_, fields, field) => {
    const result = await director.send(getCreation(fields));

    expect(result).toMatchObject({ status: "rejected", issues: [{ field }] });
  });

  test("a former staff member cannot be assigned", async () => {
    const { id } = await createMember(orgId, { role: "staff" });
    await getAdmin().firestore.doc(`organisations/${orgId}/members/${id}`).update({
      isActive: false,
    });

    const result = await director.send(getCreation({ assigneeId: id }));

    expect(result).toMatchObject({ status: "rejected", issues: [{ field: "assigneeId" }] });
  });

  test("an edit to a deleted task is refused", async () => {
    const task = await createTask();
    await director.apply(getDeletion(task));

    expect(await staff.send(getCompletion(task))).toMatchObject({ reason: "not-found" });
  });

  test("a task of a closed case cannot be completed", async () => {
    const caseId = await director.createCase();
    const task = await createTask({}, caseId);
    await getAdmin().firestore.doc(`cases/${caseId}`).update({ status: "closed" });

    expect(await staff.send(getCompletion(task))).toMatchObject({ reason: "case-closed" });
  });
});

describe("assignment notifications", () => {
  test("an assignment delivered twice notifies the assignee once", async () => {
    const change = { ...getCreation({ assigneeId: staff.id }), id: randomUUID() };

    await director.apply(change);
    await director.apply(change);

    expect(await listNotifications(change)).toMatchObject([
      { userId: staff.id, kind: "task", actorId: director.id, excerpt: "Restock the van" },
    ]);
  });

  test("assigning oneself notifies nobody", async () => {
    const task = await createTask({ assigneeId: director.id });

    expect(await listNotifications(task)).toEqual([]);
  });

  test("reassigning notifies the new assignee", async () => {
    const task = await createTask({ assigneeId: director.id });

    await director.apply(getUpdate(task, { assigneeId: staff.id }, { assigneeId: director.id }));

    expect(await listNotifications(task)).toMatchObject([{ userId: staff.id }]);
  });

  test("another edit does not notify the assignee again", async () => {
    const task = await createTask({ assigneeId: staff.id });

    await director.apply(getCompletion(task));

    expect(await listNotifications(task)).toHaveLength(1);
  });

  test("a case task's notification targets the case's Tasks tab", async () => {
    const caseId = await director.createCase();

    await createTask({ assigneeId: staff.id }, caseId);

    expect(await listServerDocuments("notifications", { caseId })).toMatchObject([
      { targetPath: `cases/${caseId}/tasks` },
    ]);
  });
});

describe("template tasks", () => {
  const getPermitTask = (caseId) => ({ caseId, documentId: "template-permit" });

  const changeDateOfDeath = (caseId, dod, previousDod) =>
    director.apply({
      mutationType: "updateVitals",
      caseId,
      documentId: "main",
      changedFields: { dod },
      baseValues: { dod: previousDod },
    });

  test("a new case gets the templates of its type only", async () => {
    const caseId = await director.createCase({ caseType: "burial" });

    expect(await readTaskStatuses(caseId)).toEqual({ "template-certificate": "open" });
  });

  test("a due date is the end of its day in the organisation's time zone", async () => {
    const caseId = await director.createCase({ caseType: "cremation", dod: "2025-01-08" });

    const { dueAt } = await readTask(getPermitTask(caseId));

    expect(dueAt).toBe(Date.parse("2025-01-10T23:59-06:00"));
  });

  test("a due date is blank without a date of death", async () => {
    const caseId = await director.createCase({ caseType: "cremation", dod: null });

    expect((await readTask(getPermitTask(caseId))).dueAt).toBeNull();
  });

  test.each([[null], ["2025-01-08"]])(
    "a due date follows a date of death that was %s",
    async (dod) => {
      const caseId = await director.createCase({ caseType: "cremation", dod });

      await changeDateOfDeath(caseId, "2025-01-07", dod);

      const { dueAt } = await readTask(getPermitTask(caseId));
      expect(dueAt).toBe(Date.parse("2025-01-09T23:59-06:00"));
    },
  );

  test("an edited due date does not follow a correction", async () => {
    const caseId = await director.createCase({ caseType: "cremation", dod: "2025-01-08" });
    const task = getPermitTask(caseId);
    const dueAt = Date.parse("2025-01-20T10:00-06:00");
    await staff.apply(getUpdate(task, { dueAt }, { dueAt: (await readTask(task)).dueAt }));

    await changeDateOfDeath(caseId, "2025-01-07", "2025-01-08");

    expect((await readTask(task)).dueAt).toBe(dueAt);
  });

  test("a new case type adds its missing tasks and keeps the shared ones as they are", async () => {
    const caseId = await director.createCase({ caseType: "burial" });
    await staff.apply(getCompletion({ caseId, documentId: "template-certificate" }));

    await director.apply({
      mutationType: "updateCase",
      caseId,
      changedFields: { caseType: "cremation" },
      baseValues: { caseType: "burial" },
    });

    expect(await readTaskStatuses(caseId)).toEqual({
      "template-certificate": "done",
      "template-permit": "open",
    });
  });

  test("a deleted template task does not return", async () => {
    const caseId = await director.createCase({ caseType: "cremation", dod: "2025-01-08" });
    await director.apply(getDeletion(getPermitTask(caseId)));

    await changeDateOfDeath(caseId, "2025-01-07", "2025-01-08");

    expect(await readTaskStatuses(caseId)).toEqual({ "template-certificate": "open" });
  });
});
