import { getFeedMarkerKey } from "../../src/storage/syncMarkers.js";
import { getAdmin } from "../support/backend.js";
import { createTeam } from "../support/mutations.js";
import { waitUntil } from "../support/waitUntil.js";
import { createDeviceProcess } from "./support/deviceProcess.js";
import { deleteStoredResults, runSimulation } from "./support/simulation.js";

const createScript = (...names) => names.map((name) => ({ name }));

// The two edits are to one field, so a replay of the first would conflict with the second.
const OFFLINE_SAVES = ["goOffline", "editVitals", "editVitals", "appendToNote", "scanTag"];

test.each([
  ["before the send", "restart"],
  ["during the send", "killDuringSend"],
  ["between the server's commit and the dequeue", "killAfterCommit"],
])("confirmed saves arrive once, without a conflict, after a kill %s", async (_, fault) => {
  const { ledger, findings } = await runSimulation([createScript(...OFFLINE_SAVES, fault)]);

  expect(findings).toEqual([]);
  expect(ledger).toMatchObject({ killCount: 1, conflicts: [] });
});

test("the oracle reports duplicates when the server keeps no results", async () => {
  const { findings } = await runSimulation([createScript(...OFFLINE_SAVES, "killAfterCommit")], {
    beforeRelaunch: deleteStoredResults,
  });

  expect(findings).toContainEqual(expect.objectContaining({ kind: "duplicated" }));
});

describe("a kill during the first sync", () => {
  const CLOSED_CASE_COUNT = 600;
  let device;

  const createClosedCases = async (orgId) => {
    const { firestore } = getAdmin();
    const batch = firestore.batch();
    for (let index = 0; index < CLOSED_CASE_COUNT; index += 1) {
      const createdAt = new Date(Date.UTC(2024, 0, 1 + index));
      const fields = { orgId, status: "closed", lastName: `Greene ${index}`, version: 1 };
      batch.set(firestore.collection("cases").doc(), {
        ...fields,
        createdAt,
        updatedAt: createdAt,
      });
    }
    await batch.commit();
  };

  afterEach(() => device.close());

  test("is followed by the remaining pages only", async () => {
    const { orgId, staff } = await createTeam();
    await createClosedCases(orgId);
    device = await createDeviceProcess(staff, orgId);
    device.network.setLatency(200);
    const readMarker = () => device.call("readMarker", getFeedMarkerKey(orgId, "cases"));
    await waitUntil(async () => (await readMarker())?.backfillCount > 0);
    await device.goOffline();
    await device.kill();
    device.network.setLatency(0);
    await device.launch();
    expect(await readMarker()).toMatchObject({ isBackfilled: false });

    await device.goOnline();

    await waitUntil(async () => (await readMarker()).isBackfilled);
    expect(await device.call("listDocuments", ["cases"])).toHaveLength(CLOSED_CASE_COUNT);
    expect(await readMarker()).toMatchObject({ backfillCount: CLOSED_CASE_COUNT });
  });
});
