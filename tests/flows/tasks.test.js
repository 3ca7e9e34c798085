import { act, screen, waitFor } from "@testing-library/react-native";

import { launchSignedIn, pressButton, pressText, selectTab, typeText } from "../support/app";
import { waitUntil } from "../support/backend";
import { createTeam, listServerDocuments, readServerDocument } from "../support/mutations";
import { fillNewCaseForm, submitCaseForm } from "./pages/caseList";
import { addTask, findTaskCheckbox, listGroupTitles, toggleTask } from "./pages/tasks";

const DAY_MS = 86_400_000;
const TASK_TEMPLATES = [
  { id: "permit", caseTypeIds: ["burial"], title: "Get burial permit", dueDaysAfterDeath: 3 },
];

let orgId, director, staff;

beforeEach(async () => {
  ({ orgId, director, staff } = await createTeam({ taskTemplates: TASK_TEMPLATES }));
});

const addOwnTask = (fields) =>
  addTask(director, orgId, { title: "Restock the van", assigneeId: director.id, ...fields });

const openTaskList = async () => {
  const phone = await launchSignedIn(director);
  await selectTab("Tasks");
  return phone;
};

const waitUntilStored = (task, field, value) =>
  waitUntil(async () => (await readServerDocument(task.path))[field] === value);

test("a coworker's task is under All tasks and not under My tasks", async () => {
  await addOwnTask({ title: "Wash the hearse", assigneeId: staff.id });
  await openTaskList();
  await screen.findByText("Nothing is assigned to you");

  await selectTab("All tasks");

  expect(await screen.findByText("Luis Ortega")).toBeOnTheScreen();
});

test("a task added offline is listed at once and sent on reconnect", async () => {
  const phone = await openTaskList();
  await screen.findByText("Nothing is assigned to you");
  await phone.goOffline();

  await pressButton("New task");
  await typeText("Task", "Order candles");
  await pressButton("Tomorrow", "checkbox");
  await pressButton("Add task");

  await waitFor(() => expect(listGroupTitles()).toEqual(["Upcoming"]));
  await phone.goOnline();
  await waitFor(async () =>
    expect(await listServerDocuments(`organisations/${orgId}/tasks`)).toMatchObject([
      { title: "Order candles", assigneeId: director.id },
    ]),
  );
});

test("Undo returns a completed task to its previous status", async () => {
  const task = await addOwnTask({ status: "in_progress" });
  await openTaskList();
  await toggleTask("Restock the van");
  await waitUntilStored(task, "status", "done");

  await pressButton("Undo");

  expect(await screen.findByText("In progress")).toBeOnTheScreen();
  await waitUntilStored(task, "status", "in_progress");
});

test("a reassigned task leaves My tasks", async () => {
  const task = await addOwnTask();
  await openTaskList();

  await pressText("Restock the van");
  await pressButton("Assigned to");
  await pressButton("Luis Ortega", "radio");
  await pressButton("Save");

  expect(await screen.findByText("Nothing is assigned to you")).toBeOnTheScreen();
  await waitUntilStored(task, "assigneeId", staff.id);
});

test("a task becomes overdue as time passes", async () => {
  await addOwnTask({ dueAt: Date.now() + 2 * DAY_MS });
  const phone = await openTaskList();
  await waitFor(() => expect(listGroupTitles()).toEqual(["Upcoming"]));
  await phone.goOffline();

  phone.adapters.clock.advance(3 * DAY_MS);
  act(() => phone.adapters.appState.setState("active"));

  await waitFor(() => expect(listGroupTitles()).toEqual(["Overdue"]));
});

test("closing a case removes its tasks from the list", async () => {
  const caseId = await director.createCase();
  await openTaskList();
  await selectTab("All tasks");
  await findTaskCheckbox("Get burial permit");

  const { version } = await readServerDocument(`cases/${caseId}`);
  await director.apply({
    mutationType: "updateCase",
    caseId,
    changedFields: { status: "closed" },
    baseVersion: version,
  });

  expect(await screen.findByText("No tasks yet")).toBeOnTheScreen();
});

test("Done shows ten tasks until more are requested", async () => {
  await Promise.all(
    Array.from({ length: 11 }, (_, index) =>
      addOwnTask({ title: `Task ${index}`, status: "done" }),
    ),
  );
  await openTaskList();
  await waitFor(() => expect(screen.getAllByRole("checkbox")).toHaveLength(10));

  await pressButton("Show more");

  await waitFor(() => expect(screen.getAllByRole("checkbox")).toHaveLength(11));
});

test("the case's Tasks tab counts a completed template task", async () => {
  await director.createCase();
  await launchSignedIn(director);
  await pressText("Margaret O’Neill");
  await selectTab("Tasks");
  await screen.findByText("0 of 1 done");

  await toggleTask("Get burial permit");

  expect(await screen.findByText("1 of 1 done")).toBeOnTheScreen();
});

test("a case opened offline has its template tasks at once", async () => {
  const phone = await launchSignedIn(director);
  await phone.goOffline();

  await fillNewCaseForm("Burial", { "Last name": "Takahashi" });
  await submitCaseForm();

  expect(await findTaskCheckbox("Get burial permit")).toBeOnTheScreen();
});

test("a task can be completed from the Overview", async () => {
  await director.createCase();
  await launchSignedIn(director);
  await pressText("Margaret O’Neill");

  await toggleTask("Get burial permit");

  expect(await screen.findByText("Every task is done.")).toBeOnTheScreen();
});

test("a deleted task leaves the list", async () => {
  const task = await addOwnTask();
  await openTaskList();
  await pressText("Restock the van");

  await pressButton("Delete task");
  await pressButton("Delete");

  expect(await screen.findByText("Nothing is assigned to you")).toBeOnTheScreen();
  await waitUntilStored(task, "isDeleted", true);
});

test("a task whose status is in conflict opens instead of taking another change", async () => {
  const task = await addOwnTask();
  const phone = await openTaskList();
  await findTaskCheckbox("Restock the van");
  await phone.goOffline();
  await toggleTask("Restock the van");
  await screen.findByText("Task done");
  await staff.apply({
    mutationType: "updateTask",
    orgId,
    caseId: null,
    documentId: task.id,
    changedFields: { status: "in_progress" },
    baseValues: { status: "open" },
  });
  await phone.goOnline();
  await screen.findByText("Changed by someone else");
  await pressButton("Close");

  await toggleTask("Restock the van");

  expect(await screen.findByText("Edit task")).toBeOnTheScreen();
});
