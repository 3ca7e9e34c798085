import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { saveMembership } from "../../scripts/provisioning/saveUser";
import { launchSignedIn, pressButton, pressText, selectTab } from "../support/app";
import { getAdmin } from "../support/backend";
import { createTeam, listServerDocuments } from "../support/mutations";
import { launchWithPasscode, PASSCODE, pressDigits, returnAfterSixMinutes } from "./pages/account";
import { addTask } from "./pages/tasks";

let orgId, director, staff;

beforeEach(async () => {
  ({ orgId, director, staff } = await createTeam());
});

const assignTask = (fields) =>
  addTask(director, orgId, { title: "Order flowers", assigneeId: staff.id, ...fields });

const openEmptyInbox = async () => {
  const phone = await launchSignedIn(staff);
  await selectTab("Notifications");
  await screen.findByText("No notifications");
  return phone;
};

const waitForAlert = async ({ adapters }) => {
  await waitFor(() => expect(adapters.pushGateway.presentedNotifications).toHaveLength(1));
  return adapters.pushGateway.presentedNotifications[0];
};

const findUnreadBadge = (count) =>
  screen.findByRole("tab", { name: `Notifications, ${count} unread` });

const waitUntilAllRead = () =>
  waitFor(async () =>
    expect(await listServerDocuments("notifications", { userId: staff.id, read: false })).toEqual(
      [],
    ),
  );

test("a tap in the inbox opens the case's tab and marks the notification read", async () => {
  await assignTask({ caseId: await director.createCase() });
  await launchSignedIn(staff);
  await selectTab(/Notifications/);

  await pressButton(/Dana Whitlock assigned you a task/);

  expect(await screen.findByText("0 of 1 done")).toBeOnTheScreen();
  await waitUntilAllRead();
});

test("Mark all read clears the unread badge", async () => {
  await Promise.all([assignTask(), assignTask()]);
  await launchSignedIn(staff);
  fireEvent.press(await findUnreadBadge(2));

  await pressButton("Mark all read");

  expect(await screen.findByRole("tab", { name: "Notifications" })).toBeOnTheScreen();
  await waitUntilAllRead();
});

test("a tap on an alert opens its target from a cold start", async () => {
  const phone = await openEmptyInbox();
  await assignTask();
  const { data } = await waitForAlert(phone);
  await phone.kill();

  phone.adapters.pushGateway.emitOpen(data);
  phone.launch();

  expect(await screen.findByDisplayValue("Order flowers")).toBeOnTheScreen();
});

test("a tap on an alert closes the sheet that was open", async () => {
  const phone = await openEmptyInbox();
  await assignTask();
  const { data } = await waitForAlert(phone);
  await selectTab("Settings");
  await pressButton("Sign out");
  await screen.findByRole("button", { name: "Cancel" });

  await act(async () => phone.adapters.pushGateway.emitOpen(data));

  expect(await screen.findByDisplayValue("Order flowers")).toBeOnTheScreen();
});

test("a tap opens a case in another of the user's organisations", async () => {
  await openEmptyInbox();
  const other = await createTeam({ name: "Lakeside Chapel" });
  const caseId = await other.director.createCase();
  await saveMembership(getAdmin(), { orgId: other.orgId, userId: staff.id });
  await addTask(other.director, other.orgId, { caseId, title: "Call", assigneeId: staff.id });

  await pressText("Lakeside Chapel");

  expect(await screen.findByText("0 of 1 done")).toBeOnTheScreen();
});

test("a tap while the app is locked waits for the unlock", async () => {
  const phone = await launchWithPasscode(staff);
  await selectTab("Notifications");
  await screen.findByText("No notifications");
  await assignTask();
  const { data } = await waitForAlert(phone);
  await returnAfterSixMinutes(phone);

  await act(async () => phone.adapters.pushGateway.emitOpen(data));
  expect(screen.queryByText("Edit task", { includeHiddenElements: true })).toBeNull();
  await pressDigits(PASSCODE);

  expect(await screen.findByDisplayValue("Order flowers")).toBeOnTheScreen();
});

test("an alert addressed to another user opens nothing", async () => {
  const phone = await openEmptyInbox();
  await assignTask();
  const { data } = await waitForAlert(phone);

  await act(async () => phone.adapters.pushGateway.emitOpen({ ...data, userId: director.id }));

  expect(screen.queryByText("Edit task")).toBeNull();
});

test("a kind switched off in Settings reaches the inbox without an alert", async () => {
  const phone = await openEmptyInbox();
  await selectTab("Settings");
  await pressButton(/^Notifications/);
  fireEvent(await screen.findByRole("switch", { name: "Task assignments" }), "valueChange", false);
  await screen.findByRole("switch", { name: "Task assignments", checked: false });
  await pressButton("Back");

  await assignTask();

  await findUnreadBadge(1);
  expect(phone.adapters.pushGateway.presentedNotifications).toEqual([]);
});
