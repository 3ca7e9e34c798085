import { screen } from "@testing-library/react-native";

import { launchSignedIn, pressButton } from "../support/app";
import { createTeam } from "../support/mutations";
import { createCaseSummary } from "../support/sampleCases";
import { writeServerDocuments } from "../support/serverDocuments";
import { openCaseRow, waitForCaseNames } from "./pages/caseList";

const DAY_MS = 86_400_000;

const launchWithCases = async (margaretFields, walterFields) => {
  const { orgId, director } = await createTeam();
  await writeServerDocuments([
    createCaseSummary(orgId, `${orgId}-margaret`, margaretFields),
    createCaseSummary(orgId, `${orgId}-walter`, {
      firstName: "Walter",
      lastName: "Greene",
      ...walterFields,
    }),
  ]);
  await launchSignedIn(director);
};

const findSelectedTab = (name) => screen.findByRole("tab", { name, selected: true });

test("the services count opens today's services, and a row its Service Details", async () => {
  await launchWithCases({ serviceAt: Date.now() }, { serviceAt: Date.now() + 2 * DAY_MS });

  await pressButton("1 Service today");
  await waitForCaseNames(["Margaret O’Neill"]);
  await openCaseRow("Margaret O’Neill");

  expect(await findSelectedTab("Service Details")).toBeOnTheScreen();
});

test("the families count opens those awaiting a reply, and a row its Family tab", async () => {
  await launchWithCases({ isAwaitingReply: false }, { isAwaitingReply: true });

  await pressButton("1 Family waiting");
  await waitForCaseNames(["Walter Greene"]);
  await openCaseRow("Walter Greene");

  expect(await findSelectedTab(/^Family/)).toBeOnTheScreen();
});

test("the overdue count covers only my tasks, and opens the Tasks tab", async () => {
  const { director, staff } = await createTeam();
  await director.createCase();
  const createTask = (title, assignee, dueAt) => ({
    mutationType: "createTask",
    documentId: `${assignee.id}-${dueAt}`,
    changedFields: { title, assigneeId: assignee.id, dueAt },
  });
  await director.apply(
    createTask("Order urns", director, Date.now() - DAY_MS),
    createTask("Book the organist", director, Date.now() + DAY_MS),
    createTask("Wash the van", staff, Date.now() - DAY_MS),
  );
  await launchSignedIn(director);

  await pressButton("1 Task overdue");

  expect(await screen.findByText("Order urns")).toBeOnTheScreen();
});
