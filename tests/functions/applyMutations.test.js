import { randomUUID } from "node:crypto";

import { createMutation } from "../../dev/mutations.js";
import {
  MAX_BATCH_LENGTH,
  MAX_BATCH_MUTATION_COUNT,
  MAX_MUTATION_LENGTH,
} from "../../domain/mutations/envelope.js";
import { getCasePath, getCaseRecordPath } from "../../domain/paths.js";
import { callFunction, getAdmin } from "../support/backend.js";
import { createTeam, listServerDocuments, readServerDocument } from "../support/mutations.js";

const HOUR_MS = 3_600_000;

let team, otherTeam, caseId;

const editVitals = (changedFields, baseValues, overrides) => ({
  mutationType: "updateVitals",
  caseId,
  changedFields,
  baseValues,
  ...overrides,
});
const movePlace = (from, to, overrides) =>
  editVitals({ placeOfDeath: to }, { placeOfDeath: from }, overrides);
const readVitals = () => readServerDocument(getCaseRecordPath(caseId, "vitals"));
const listAuditEvents = () =>
  listServerDocuments(`${getCasePath(caseId)}/auditEvents`, { mutationType: "updateVitals" });

beforeAll(async () => {
  [team, otherTeam] = await Promise.all([createTeam(), createTeam()]);
});

beforeEach(async () => {
  caseId = await team.director.createCase({ lastName: randomUUID(), placeOfDeath: "Home" });
});

describe("access", () => {
  test("returns nothing of a case that is named under the caller's own organisation", async () => {
    const response = await otherTeam.director.sendBatch(movePlace("Home", "A"));

    expect(response).toMatchObject({ results: [{ reason: "not-found" }], documents: [] });
  });

  test("does not let a new case replace another organisation's", async () => {
    const result = await otherTeam.director.send({
      mutationType: "createCase",
      caseId,
      changedFields: { caseType: "burial", lastName: "Greene" },
    });

    expect(result).toMatchObject({ status: "rejected", reason: "already-exists" });
  });

  test("refuses a note on a deleted case, where nobody would see it", async () => {
    await getAdmin().firestore.doc(getCasePath(caseId)).update({ isDeleted: true });

    const result = await team.staff.send({
      mutationType: "createNote",
      caseId,
      changedFields: { body: "Ring returned" },
    });

    expect(result).toMatchObject({ status: "rejected", reason: "not-found" });
  });
});

describe("validation", () => {
  test.each([
    ["an unknown field", { role: "admin" }],
    ["a Canadian field in a US organisation", { idType: "Passport", idNumber: "A1" }],
    ["a cleared last name", { lastName: null }],
    ["a date of death in the future", { dod: "2999-01-01" }],
    ["a value of the wrong type", { placeOfDeath: [["Home"]] }],
  ])("refuses %s", async (_, changedFields) => {
    const result = await team.staff.send(editVitals(changedFields, {}, { baseVersion: 1 }));

    expect(result).toMatchObject({ status: "rejected", reason: "invalid-fields" });
  });

  test("names both dates when two phones' edits put the death before the birth", async () => {
    await team.director.apply(editVitals({ dob: "2024-06-01" }, { dob: null }));

    const result = await team.staff.send(editVitals({ dod: "2024-01-01" }, { dod: "2025-01-08" }));

    expect(result.message).toMatch(/January 1, 2024.*June 1, 2024/);
  });

  test("applies the rest of a batch that holds a malformed mutation", async () => {
    const mutations = [null, createMutation(team.staff.id, movePlace("Home", "A"))];
    mutations[1].orgId = team.orgId;

    const { results } = await callFunction("applyMutations", { mutations }, team.staff.idToken);

    expect(results.map(({ status }) => status)).toEqual(["rejected", "applied"]);
  });

  test.each(["dismissDuplicate", "checkInTag", "voidScanEvent"])(
    "applies the rest of a batch whose %s has objects for ids",
    async (mutationType) => {
      const value = { toString: null };
      const changedFields = { otherCaseId: value, code: value, voidedEventId: value };

      const { results } = await team.staff.sendBatch(
        { mutationType, caseId, changedFields },
        movePlace("Home", "A"),
      );

      expect(results.map(({ status }) => status)).toEqual(["rejected", "applied"]);
    },
  );

  test("refuses a mutation past the length limit", async () => {
    const result = await team.staff.send(movePlace("Home", "a".repeat(MAX_MUTATION_LENGTH)));

    expect(result).toMatchObject({ status: "rejected", reason: "too-large" });
  });

  test.each([
    ["count", Array(MAX_BATCH_MUTATION_COUNT + 1).fill({}), MAX_BATCH_MUTATION_COUNT],
    ["length", ["a".repeat(MAX_BATCH_LENGTH)], MAX_BATCH_LENGTH],
  ])("refuses a batch past the %s limit, and states the limit", async (_, mutations, limit) => {
    await expect(callFunction("applyMutations", { mutations }, team.staff.idToken)).rejects.toThrow(
      `the limit is ${limit}`,
    );
  });
});

describe("concurrent edits", () => {
  test("keeps edits that two people made to different fields", async () => {
    await team.director.apply(movePlace("Home", "Mercy Hospice"));

    await team.staff.apply(editVitals({ sex: "Female" }, { sex: null }));

    expect(await readVitals()).toMatchObject({ placeOfDeath: "Mercy Hospice", sex: "Female" });
  });

  test("reports both values and the editor when two people changed one field", async () => {
    await team.director.apply(movePlace("Home", "Mercy General"));

    const { conflicts } = await team.staff.send(movePlace("Home", "Mercy Hospice"));

    expect(conflicts).toMatchObject([
      {
        authorValues: { placeOfDeath: "Mercy Hospice" },
        serverValues: { placeOfDeath: "Mercy General" },
        editedBy: team.director.id,
      },
    ]);
  });

  test("holds back only the dependents of a conflict", async () => {
    await team.director.apply(movePlace("Home", "Mercy General"));

    const { results } = await team.staff.sendBatch(
      movePlace("Home", "A", { id: "conflicting" }),
      movePlace("A", "B", { dependsOn: ["conflicting"] }),
      editVitals({ sex: "Female" }, { sex: null }),
    );

    expect(results.map(({ status }) => status)).toEqual(["conflict", "held", "applied"]);
  });

  test("a replayed id changes nothing", async () => {
    const change = movePlace("Home", "Mercy Hospice", { id: randomUUID() });
    await team.staff.apply(change);
    await team.director.apply(movePlace("Mercy Hospice", "Home"));

    await team.staff.apply(change);

    expect((await readVitals()).placeOfDeath).toBe("Home");
  });
});

describe("a conflict over a government number", () => {
  let change, result;

  beforeEach(async () => {
    await team.director.apply(editVitals({ govIdNumber: "536904399" }, { govIdNumber: null }));
    change = editVitals({ govIdNumber: "536904398" }, { govIdNumber: null }, { id: randomUUID() });
    result = await team.staff.send(change);
  });

  test("is stored without either number", async () => {
    const { outcome } = await readServerDocument(`mutationResults/${team.staff.id}_${change.id}`);

    expect(JSON.parse(outcome).result.conflicts).toEqual([{ fields: ["govIdNumber"] }]);
  });

  test("is returned whole when its id is replayed", async () => {
    expect(await team.staff.send(change)).toEqual(result);
  });
});

describe("audit events", () => {
  test("record the old and the new value", async () => {
    await team.staff.apply(movePlace("Home", "Mercy Hospice"));

    expect(await listAuditEvents()).toMatchObject([
      {
        authorId: team.staff.id,
        changes: [{ field: "placeOfDeath", from: "Home", to: "Mercy Hospice" }],
      },
    ]);
  });

  test("name a government number without its value", async () => {
    await team.staff.apply(editVitals({ govIdNumber: "536904399" }, { govIdNumber: null }));

    const [{ changes }] = await listAuditEvents();

    expect(changes).toEqual([{ field: "govIdNumber" }]);
  });

  test("take the phone's time corrected by its clock offset", async () => {
    const time = Date.now() - HOUR_MS;
    const clock = { createdAt: time + 21 * HOUR_MS, clockOffsetMs: -21 * HOUR_MS };

    await team.staff.apply(movePlace("Home", "A", clock));

    expect(await listAuditEvents()).toMatchObject([{ createdAt: time }]);
  });

  test("are never dated after their receipt", async () => {
    await team.staff.apply(movePlace("Home", "A", { createdAt: Date.now() + HOUR_MS }));

    const [{ createdAt, receivedAt }] = await listAuditEvents();

    expect(createdAt).toBe(receivedAt);
  });
});
