import { screen, waitFor } from "@testing-library/react-native";

import { getCasePath } from "../../domain/paths";
import { launchSignedIn, pressButton, selectTab } from "../support/app";
import { createMember, createTeam, readServerDocument } from "../support/mutations";
import { chooseCaseAction, openCase } from "./pages/caseDetail";

let team, caseId;

const launchOnCase = async (user = team.director) => {
  const phone = await launchSignedIn(user);
  await openCase();
  return phone;
};

const waitForServerCase = (expected) =>
  waitFor(async () =>
    expect(await readServerDocument(getCasePath(caseId))).toMatchObject(expected),
  );

beforeEach(async () => {
  team = await createTeam();
  caseId = await team.director.createCase({ placeOfDeath: "Mercy Hospice" });
});

test("staff can mark a case as pending", async () => {
  await launchOnCase(team.staff);

  await chooseCaseAction("Mark as pending");

  await waitForServerCase({ status: "pending" });
});

test("staff are not offered closing a case", async () => {
  await launchOnCase(team.staff);

  await pressButton("Case actions");

  await screen.findByText("Mark as pending");
  expect(screen.queryByText("Close case")).toBeNull();
});

test("a case that a director closes offers no edit, and says where to reopen it", async () => {
  await launchOnCase();
  await selectTab("Vitals");
  await screen.findByRole("button", { name: "Edit vitals" });

  await chooseCaseAction("Close case");
  await screen.findByText("Close this case?");
  await pressButton("Close case");

  await screen.findByText("A director can reopen it in the office system.");
  expect(screen.queryAllByRole("button", { name: /^Edit/ })).toEqual([]);
});

test("the case type can be changed", async () => {
  await launchOnCase();

  await chooseCaseAction(/^Change case type/);
  await pressButton("Cremation", "radio");

  await waitForServerCase({ caseType: "cremation", placeOfDeath: "Mercy Hospice" });
});

test("the case can be handed to another director", async () => {
  const owen = await createMember(team.orgId, { role: "director", displayName: "Owen Hale" });
  await launchOnCase();

  await chooseCaseAction(/^Change director/);
  await pressButton("Owen Hale", "radio");

  await waitForServerCase({ directorId: owen.id });
});

test("a possible duplicate links to the other case", async () => {
  await launchOnCase();
  await team.staff.createCase({ firstName: null });

  await pressButton(/^Open case \d{4}-0002/);

  expect(await screen.findByRole("button", { name: /^Open case \d{4}-0001/ })).toBeOnTheScreen();
});

test("a dismissed duplicate notice leaves", async () => {
  await launchOnCase();
  await team.staff.createCase({ firstName: null });

  await pressButton("Dismiss");

  await waitForServerCase({ possibleDuplicateIds: [] });
  expect(screen.queryByText("Possible duplicate")).toBeNull();
});

test("a tab whose listener is down shows its cached data under the refresh bar", async () => {
  const phone = await launchOnCase();
  await selectTab("Vitals");
  await screen.findByText("Mercy Hospice");
  await waitFor(() => expect(screen.queryByLabelText("Refreshing")).toBeNull());

  // Firestore takes up to a minute to notice a silent cut. A return to the app restarts it at once.
  phone.network.cut();
  phone.adapters.appState.setState("background");
  phone.adapters.appState.setState("active");

  expect(await screen.findByLabelText("Refreshing")).toBeOnTheScreen();
  expect(screen.getByText("Mercy Hospice")).toBeOnTheScreen();
});
