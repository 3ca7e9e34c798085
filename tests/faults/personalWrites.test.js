import { signInWithCustomToken } from "firebase/auth";

import { removeMembership } from "../../scripts/provisioning/saveUser.js";
import { pinCase } from "../../src/services/pins.js";
import { readQueue } from "../../src/storage/queueRows.js";
import { getAdmin } from "../support/backend.js";
import { createDevice } from "../support/device.js";
import { createTeam, listServerDocuments } from "../support/mutations.js";
import { createSession, signInSession } from "../support/session.js";
import { enableTwoFactor } from "../support/twoFactor.js";

// The session only sends, so no listener tells it of the change to the account first.

let team, device, session;

const sendUntilSettledOrFailed = () =>
  new Promise((resolve) => {
    session.sync.events.on("error", resolve);
    session.sync.startSending().then(resolve);
  });

beforeEach(async () => {
  team = await createTeam();
  device = await createDevice();
  session = await createSession(device, team.staff);
  await signInSession(session, team.staff);
  await pinCase(session, { orgId: team.orgId, caseId: await team.director.createCase() });
});

afterEach(async () => {
  await session.close();
  await device.close();
});

describe("a pin sent under an outdated token", () => {
  beforeEach(async () => {
    await enableTwoFactor(team.staff);
    await sendUntilSettledOrFailed();
  });

  test("keeps waiting", async () => {
    expect(await readQueue(session.database)).toMatchObject([{ state: "waiting" }]);
  });

  test("arrives once the token is current", async () => {
    const token = await getAdmin().auth.createCustomToken(team.staff.id, { twoFactorVersion: 1 });

    await signInWithCustomToken(session.getFirebase().auth, token);

    await session.sync.startSending();
    expect(await listServerDocuments("pins", { userId: team.staff.id })).toHaveLength(1);
  });
});

test("a pin keeps waiting while its token cannot be refreshed", async () => {
  jest
    .spyOn(session.getFirebase().auth.currentUser, "getIdToken")
    .mockRejectedValue(new Error("auth/network-request-failed"));

  await sendUntilSettledOrFailed();

  expect(await readQueue(session.database)).toMatchObject([{ state: "waiting" }]);
});

test("a pin in an organisation that its author has left fails", async () => {
  await removeMembership(getAdmin(), { orgId: team.orgId, userId: team.staff.id });

  await sendUntilSettledOrFailed();

  expect(await readQueue(session.database)).toMatchObject([
    { state: "failed", result: { reason: "permission-denied" } },
  ]);
});
