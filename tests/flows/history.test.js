import { screen, waitFor } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";

import DayGroupedList from "../../src/components/lists/DayGroupedList";
import { pressButton } from "../support/app";
import { createTeam } from "../support/mutations";
import { createRecordEdit, launchOnOverview } from "./pages/overview";

let team, caseId;

const openHistory = () => pressButton(/^History/);

// The list mounts only the rows in view.
const listShownEvents = () => screen.UNSAFE_getAllByType(DayGroupedList).at(-1).props.documents;

/** Sets the occupation to "Job `first`" and so on up to "Job `last`", one event each. */
const changeOccupations = (first, last) => {
  const startTime = Date.now() - (last - first);
  const edits = Array.from({ length: last - first + 1 }, (_, index) => {
    const number = first + index;
    const baseValues = { occupation: number === 1 ? null : `Job ${number - 1}` };
    const edit = createRecordEdit(
      caseId,
      "demographics",
      { occupation: `Job ${number}` },
      baseValues,
    );
    return { ...edit, createdAt: startTime + index };
  });
  return team.staff.apply(...edits);
};

beforeEach(async () => {
  team = await createTeam();
  caseId = await team.director.createCase({ placeOfDeath: "Mercy Hospice" });
});

test("a change shows its author and both values", async () => {
  await team.staff.apply(
    createRecordEdit(caseId, "vitals", { placeOfDeath: "Home" }, { placeOfDeath: "Mercy Hospice" }),
  );
  await launchOnOverview(team.director);

  await openHistory();

  expect(await screen.findByText("Place of death: Home (was Mercy Hospice)")).toBeOnTheScreen();
  expect(screen.getByText(/^Luis Ortega · \d+:\d\d/)).toBeOnTheScreen();
});

test("a change made while History is open appears, without a sensitive value", async () => {
  await launchOnOverview(team.director);
  await openHistory();
  await screen.findByText("Place of death: Mercy Hospice");

  await team.staff.apply(createRecordEdit(caseId, "vitals", { govIdNumber: "536904399" }));

  expect(await screen.findByText("SSN: Changed")).toBeOnTheScreen();
});

test("a deleted task is named", async () => {
  const task = { caseId, documentId: randomUUID() };
  await team.staff.apply(
    { ...task, mutationType: "createTask", changedFields: { title: "Order flowers" } },
    { ...task, mutationType: "deleteTask", changedFields: {} },
  );
  await launchOnOverview(team.director);

  await openHistory();

  expect(await screen.findByText("Task deleted · Order flowers")).toBeOnTheScreen();
});

test("History opened offline loads when the connection returns", async () => {
  const phone = await launchOnOverview(team.director);
  await phone.goOffline();
  await openHistory();
  await screen.findByText("History needs a connection");

  await phone.goOnline();

  expect(await screen.findByText("Place of death: Mercy Hospice")).toBeOnTheScreen();
});

test("older changes are loaded on request", async () => {
  await changeOccupations(1, 31);
  await launchOnOverview(team.director);
  await openHistory();

  await pressButton("Show older changes");

  await waitFor(() => expect(screen.queryByText("Show older changes")).not.toBeOnTheScreen());
  expect(listShownEvents()).toHaveLength(32);
});

test("more than a page of new changes leaves no gap above the older ones", async () => {
  await changeOccupations(1, 31);
  await launchOnOverview(team.director);
  await openHistory();
  await pressButton("Show older changes");
  await waitFor(() => expect(listShownEvents().length).toBe(32));

  await changeOccupations(32, 66);

  const twoNewestPages = Array.from({ length: 60 }, (_, index) => `Job ${66 - index}`);
  await waitFor(() =>
    expect(listShownEvents().map((event) => event.changes[0].to)).toEqual(twoNewestPages),
  );
});
