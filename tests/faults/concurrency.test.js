import { randomUUID } from "node:crypto";
import { Semaphore } from "async-mutex";

import { createMutation } from "../../dev/mutations.js";
import { runBatch } from "../../functions/src/mutations/runBatch.js";
import { createOrganisation, getAdmin } from "../support/backend.js";
import { createTeam, listServerDocuments, readServerDocument } from "../support/mutations.js";

// The Functions emulator starts a process for each concurrent request, so these tests call the
// function's body, against the Firestore emulator.

jest.mock("firebase-functions", () => ({ logger: { warn: () => {}, error: console.error } }));

const USER_COUNT = 50;
// The emulator ends a deadlock by timeout alone, so it makes little progress when 50 transactions
// have read one counter. Two at a time still race for it.
const transactionSlots = new Semaphore(2);

/** Sends the mutation again while it is deferred, as the phone does. */
const sendMutation = async (mutation) => {
  const author = { id: mutation.authorId, role: "staff", orgIds: [mutation.orgId] };
  const { firestore } = getAdmin();
  const batch = { firestore, author, mutations: [mutation], receivedAt: Date.now() };
  const [result] = (await transactionSlots.runExclusive(() => runBatch(batch))).results;
  return result.status === "deferred" ? sendMutation(mutation) : result;
};

test("50 users who create a case at once get the numbers 1 to 50", async () => {
  const { id: orgId } = await createOrganisation();
  const mutations = Array.from({ length: USER_COUNT }, (_, index) =>
    createMutation(`user-${index}`, {
      mutationType: "createCase",
      orgId,
      caseId: randomUUID(),
      changedFields: { caseType: "burial", lastName: `Greene ${index}` },
    }),
  );

  await Promise.all(mutations.map(sendMutation));

  const cases = await listServerDocuments("cases", { orgId });
  const sequences = cases.map(({ caseNumber }) => Number(caseNumber.split("-")[1]));
  expect(sequences.sort((first, second) => first - second)).toEqual(
    mutations.map((_, index) => index + 1),
  );
});

describe("two requests at once", () => {
  let team, caseId;

  const createEdit = (author, placeOfDeath) =>
    createMutation(author.id, {
      mutationType: "updateVitals",
      orgId: team.orgId,
      caseId,
      changedFields: { placeOfDeath },
      baseValues: { placeOfDeath: null },
    });

  beforeEach(async () => {
    team = await createTeam();
    caseId = await team.director.createCase();
  });

  test("apply a mutation and its replay once", async () => {
    const edit = createEdit(team.staff, "Home");

    await Promise.all([edit, edit].map(sendMutation));

    expect(await readServerDocument(`cases/${caseId}/vitals/main`)).toMatchObject({ version: 2 });
  });

  test("apply one edit of a field, and report the other as a conflict", async () => {
    const edits = [createEdit(team.staff, "Home"), createEdit(team.director, "Mercy General")];

    const results = await Promise.all(edits.map(sendMutation));

    expect(results.map(({ status }) => status).sort()).toEqual(["applied", "conflict"]);
  });
});
