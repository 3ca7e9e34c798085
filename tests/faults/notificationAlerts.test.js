import { startNotificationAlerts } from "../../src/services/notificationAlerts.js";
import { countUnreadNotifications } from "../../src/services/notifications.js";
import { createDevice } from "../support/device.js";
import { createTeam } from "../support/mutations.js";
import { openSession, waitUntilLive } from "../support/session.js";
import { waitUntil } from "../support/waitUntil.js";

let team, device, session, pushGateway, stopAlerts;

const assignTask = (documentId, caseId = null) =>
  team.director.apply({
    mutationType: "createTask",
    caseId,
    documentId,
    changedFields: { title: "Order flowers", assigneeId: team.staff.id },
  });

const startSession = async () => {
  session = await openSession(device, team.staff);
  stopAlerts = startNotificationAlerts(session, pushGateway);
  await waitUntilLive(session, team.orgId);
};

const endSession = async () => {
  stopAlerts();
  await session.close();
};

const waitForAlertTargets = async (count) => {
  await waitUntil(() => pushGateway.presentedNotifications.length >= count);
  return pushGateway.presentedNotifications.map(({ data }) => data.targetPath);
};

beforeEach(async () => {
  [team, device] = await Promise.all([createTeam(), createDevice()]);
  ({ pushGateway } = device.adapters);
});

afterEach(async () => {
  await endSession();
  await device.close();
});

test("the backlog of a first sync presents no alert", async () => {
  await assignTask("backlog");
  await startSession();

  await assignTask("new");

  await waitUntil(async () => (await countUnreadNotifications(session)) === 2);
  expect(await waitForAlertTargets(1)).toEqual(["tasks/new"]);
});

test("a relaunch presents only what arrived since the last run", async () => {
  await startSession();
  await assignTask("before");
  await waitForAlertTargets(1);
  await endSession();
  await assignTask("after");

  await startSession();

  expect(await waitForAlertTargets(1)).toEqual(["tasks/after"]);
});

test("an alert holds neither the decedent's name nor the text", async () => {
  await startSession();

  await assignTask("flowers", await team.director.createCase());

  await waitForAlertTargets(1);
  expect(JSON.stringify(pushGateway.presentedNotifications)).not.toMatch(/Margaret|Neill|flowers/);
});

test("the end of the session dismisses its alerts", async () => {
  await startSession();
  await assignTask("flowers");
  await waitForAlertTargets(1);

  stopAlerts();

  expect(pushGateway.presentedNotifications).toEqual([]);
});

test("a push message resumes the sync", async () => {
  await startSession();
  const handleResume = jest.fn();
  session.sync.events.on("resume", handleResume);

  pushGateway.emitMessage({});

  expect(handleResume).toHaveBeenCalled();
});
