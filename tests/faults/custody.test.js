import { millisecondsInHour } from "date-fns/constants";

import { getTagPath } from "../../domain/custody/tags.js";
import { getCasePath } from "../../domain/paths.js";
import { assignTag, checkInTag } from "../../src/services/scanEvents.js";
import {
  discardConflictedMutations,
  listTagConflicts,
  moveConflictToCode,
} from "../../src/services/tagConflicts.js";
import { lookUpTag } from "../../src/services/tags.js";
import { readDocument } from "../../src/storage/documents.js";
import { readQueue } from "../../src/storage/queueRows.js";
import { upsertDocuments } from "../../src/sync/serverDocuments.js";
import { createTrackedCase } from "../support/custody.js";
import { createDevice } from "../support/device.js";
import { createTeam } from "../support/mutations.js";
import { openSession, waitUntilLive, waitUntilSent } from "../support/session.js";
import { waitUntil } from "../support/waitUntil.js";

let team;
let margaret;
let walter;
let device;
let session;

const readCase = ({ caseId }) => readDocument(session.database, getCasePath(caseId));

const tagDecedent = async (trackedCase, code = trackedCase.code) =>
  assignTag(session, await readCase(trackedCase), { code, kind: "decedent", location: "Home" });

const checkIn = async (trackedCase, location, code = trackedCase.code) =>
  checkInTag(session, await readCase(trackedCase), { code, location });

beforeEach(async () => {
  team = await createTeam();
  margaret = await createTrackedCase(team);
  walter = await createTrackedCase(team, { firstName: "Walter", lastName: "Greene" });
  device = await createDevice();
  session = await openSession(device, team.staff);
  await waitUntilLive(session, team.orgId);
});

afterEach(async () => {
  await session.close();
  await device.close();
});

test("an offline scan from a phone that is 21 hours fast yields to a later scan", async () => {
  device.adapters.clock.setOffset(21 * millisecondsInHour);
  await tagDecedent(margaret);
  await waitUntilSent(session);
  device.goOffline();
  await checkIn(margaret, "Cooler");
  await team.director.apply(margaret.createCheckIn({ location: "Chapel" }));

  device.goOnline();
  await waitUntilSent(session);

  expect((await margaret.readTag()).lastLocation).toBe("Chapel");
});

test("a code with control characters does not block the queue", async () => {
  const code = "A\u0000\u001d/..\ud800";

  await tagDecedent(margaret, code);
  await checkIn(margaret, "Cooler", code);
  await waitUntilSent(session);

  expect((await margaret.readTag(code)).lastLocation).toBe("Cooler");
});

test("a code that the phone knows as another person's is refused at once", async () => {
  await tagDecedent(margaret);

  await expect(tagDecedent(walter, margaret.code)).rejects.toMatchObject({
    userMessage: expect.stringContaining("Margaret O’Neill"),
  });
});

describe("a code that another phone assigned first", () => {
  let offlineMutations;
  let conflict;
  let firstAssignment;

  beforeEach(async () => {
    device.goOffline();
    offlineMutations = [
      ...(await tagDecedent(walter, margaret.code)),
      ...(await checkIn(walter, "Cooler", margaret.code)),
    ];
    firstAssignment = margaret.createAssignment();
    await team.director.apply(firstAssignment);
    device.goOnline();
    await waitUntil(async () => (await listTagConflicts(session, team.orgId)).length === 1);
    [conflict] = await listTagConflicts(session, team.orgId);
  });

  test("credits the held scans to neither case", async () => {
    const readLocalTag = async () => (await lookUpTag(session, team.orgId, margaret.code)).tag;
    await waitUntil(async () => (await readLocalTag()).caseId === margaret.caseId);

    expect((await readLocalTag()).lastLocation).toBe("Removal vehicle");
    expect(await margaret.listEvents()).toHaveLength(1);
    expect(await walter.listEvents()).toEqual([]);
  });

  test("moves the held scans to another code with their original times", async () => {
    await moveConflictToCode(session, conflict.mutation, "FH-NEW");
    await waitUntilSent(session);

    expect(await walter.listEvents()).toMatchObject([
      { code: "FH-NEW", replacedCode: margaret.code, at: offlineMutations[0].createdAt },
      { code: "FH-NEW", location: "Cooler", at: offlineMutations[1].createdAt },
    ]);
  });

  test("applies on a retry once the first assignment is voided", async () => {
    await team.director.apply(margaret.createVoid(firstAssignment));

    await session.queue.resubmit(conflict.mutation.id);
    await waitUntilSent(session);

    expect(await margaret.readTag()).toMatchObject({
      caseId: walter.caseId,
      lastLocation: "Cooler",
    });
  });

  test("is discarded together with its held scans", async () => {
    await discardConflictedMutations(session, conflict.mutation);

    expect(await readQueue(session.database)).toEqual([]);
  });
});

test("a lookup among 50,000 tags uses the primary key and no network", async () => {
  const { orgId } = team;
  const tags = Array.from({ length: 50_000 }, (_, index) => {
    const code = `FH-${index}`;
    return { path: getTagPath(orgId, code), orgId, caseId: margaret.caseId, code, version: 1 };
  });
  device.goOffline();
  await session.database.runTransaction((transaction) => upsertDocuments(transaction, tags));
  const queryPlans = [];
  const database = {
    all: async (sql, params) => {
      queryPlans.push(...(await session.database.all(`EXPLAIN QUERY PLAN ${sql}`, params)));
      return session.database.all(sql, params);
    },
  };

  const { tag } = await lookUpTag({ database }, orgId, "fh-31337");

  const primaryKeySearch = { detail: expect.stringMatching(/^SEARCH .* INDEX .*\(path=\?\)$/) };
  expect(tag.code).toBe("FH-31337");
  expect(queryPlans).toMatchObject([primaryKeySearch, primaryKeySearch]);
});
