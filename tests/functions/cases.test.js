import { randomUUID } from "node:crypto";

import { getCasePath } from "../../domain/paths.js";
import { getAdmin } from "../support/backend.js";
import { createTeam, readServerDocument } from "../support/mutations.js";

let team, lastName;

const readCase = (caseId) => readServerDocument(getCasePath(caseId));
const createCase = (fields) => team.director.createCase({ lastName, ...fields });
const changeStatus = (caseId, from, to) => ({
  mutationType: "updateCase",
  caseId,
  changedFields: { status: to },
  baseValues: { status: from },
});
const editVitals = (caseId, changedFields, baseValues) => ({
  mutationType: "updateVitals",
  caseId,
  changedFields,
  baseValues,
});

beforeAll(async () => {
  team = await createTeam();
});

beforeEach(() => {
  lastName = randomUUID();
});

describe("an edit to the vitals", () => {
  const countCaseWrites = async (field, value) => {
    const caseId = await createCase();
    const { version } = await readCase(caseId);
    await team.director.apply(editVitals(caseId, { [field]: value }, { [field]: null }));
    return (await readCase(caseId)).version - version;
  };

  test("writes the case document when a summary field changes", async () => {
    expect(await countCaseWrites("dob", "1941-03-12")).toBe(1);
  });

  test("leaves the case document unwritten when no summary field changes", async () => {
    expect(await countCaseWrites("causeOfDeath", "Stroke")).toBe(0);
  });
});

describe("case numbers", () => {
  test("run in sequence within an organisation", async () => {
    const { director } = await createTeam();

    const caseIds = [await director.createCase(), await director.createCase()];

    const cases = await Promise.all(caseIds.map(readCase));
    expect(cases.map(({ caseNumber }) => caseNumber.slice(4))).toEqual(["-0001", "-0002"]);
  });
});

describe("status", () => {
  test("a case with only a last name is a draft", async () => {
    const caseId = await createCase({ firstName: null, dod: null });

    expect((await readCase(caseId)).status).toBe("draft");
  });

  test("a draft becomes active once it has both names and a date of death", async () => {
    const caseId = await createCase({ dod: null });

    await team.staff.apply(editVitals(caseId, { dod: "2025-01-08" }, { dod: null }));

    expect((await readCase(caseId)).status).toBe("active");
  });

  test("an incomplete draft cannot be made active", async () => {
    const caseId = await createCase({ dod: null });

    const result = await team.director.send(changeStatus(caseId, "draft", "active"));

    expect(result).toMatchObject({ status: "rejected", reason: "invalid-status" });
  });

  test("staff can move a case to pending and back", async () => {
    const caseId = await createCase();

    const { results } = await team.staff.sendBatch(
      changeStatus(caseId, "active", "pending"),
      changeStatus(caseId, "pending", "active"),
    );

    expect(results.map(({ status }) => status)).toEqual(["applied", "applied"]);
  });

  test("staff cannot close a case", async () => {
    const result = await team.staff.send(changeStatus(await createCase(), "active", "closed"));

    expect(result).toMatchObject({ status: "rejected", reason: "not-director" });
  });

  test("closing a draft that the server has since activated is no conflict", async () => {
    const result = await team.director.send(changeStatus(await createCase(), "draft", "closed"));

    expect(result.status).toBe("applied");
  });
});

describe("a closed case", () => {
  let caseId;

  beforeEach(async () => {
    caseId = await createCase();
    await team.director.apply(changeStatus(caseId, "active", "closed"));
  });

  test("refuses an edit", async () => {
    const result = await team.director.send(editVitals(caseId, { sex: "X" }, { sex: null }));

    expect(result).toMatchObject({ status: "rejected", reason: "case-closed" });
  });

  test("cannot be reopened from a phone", async () => {
    const result = await team.director.send(changeStatus(caseId, "closed", "active"));

    expect(result).toMatchObject({ status: "rejected", reason: "case-closed" });
  });

  test("accepts being closed a second time", async () => {
    const result = await team.director.send(changeStatus(caseId, "active", "closed"));

    expect(result.status).toBe("applied");
  });
});

test("a director directs the case that they create", async () => {
  expect((await readCase(await createCase())).directorId).toBe(team.director.id);
});

test("a staff member names a new case's director in the same batch", async () => {
  const caseId = randomUUID();

  await team.staff.apply(
    { mutationType: "createCase", caseId, changedFields: { caseType: "burial", lastName } },
    {
      mutationType: "updateCase",
      caseId,
      changedFields: { directorId: team.director.id },
      baseValues: { directorId: null },
    },
  );

  expect((await readCase(caseId)).directorId).toBe(team.director.id);
});

test("a case's director must be a director of the organisation", async () => {
  const result = await team.director.send({
    mutationType: "updateCase",
    caseId: await createCase(),
    changedFields: { directorId: team.staff.id },
    baseValues: { directorId: team.director.id },
  });

  expect(result).toMatchObject({ status: "rejected", reason: "invalid-fields" });
});

describe("possible duplicates", () => {
  test("two cases for one person link to each other", async () => {
    const firstId = await createCase();
    const secondId = await createCase({ firstName: null });

    const cases = await Promise.all([firstId, secondId].map(readCase));

    expect(cases.map((item) => item.possibleDuplicateIds)).toEqual([[secondId], [firstId]]);
  });

  test("a relative with the same last name is not one", async () => {
    await createCase();

    const caseId = await createCase({ firstName: "Patrick" });

    expect((await readCase(caseId)).possibleDuplicateIds).toBeUndefined();
  });

  test("a deleted case is not one", async () => {
    await getAdmin()
      .firestore.doc(getCasePath(await createCase()))
      .update({ isDeleted: true });

    const caseId = await createCase();

    expect((await readCase(caseId)).possibleDuplicateIds).toBeUndefined();
  });

  test("a dismissal clears both cases and outlasts a later edit of the name", async () => {
    const firstId = await createCase();
    const secondId = await createCase({ firstName: null });

    await team.staff.apply(
      {
        mutationType: "dismissDuplicate",
        caseId: firstId,
        changedFields: { otherCaseId: secondId },
      },
      editVitals(secondId, { firstName: "Margaret" }, { firstName: null }),
    );

    const cases = await Promise.all([firstId, secondId].map(readCase));
    expect(cases.map((item) => item.possibleDuplicateIds)).toEqual([[], []]);
  });
});
