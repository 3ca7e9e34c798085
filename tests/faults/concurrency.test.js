import { randomUUID } from "node:crypto";

import { createMutation } from "../../dev/mutations.js";
import { callFunction, createOrganisation, createUser } from "../support/backend.js";
import { createDevice } from "../support/device.js";
import { createTeam, listServerDocuments, readServerDocument } from "../support/mutations.js";
import { createSession, signInSession } from "../support/session.js";
import { startFunctionInstance } from "./support/functionInstance.js";

const USER_COUNT = 50;
const TIMEOUT_MS = 180_000;

// Requests to different instances meet only in Firestore, so their transactions race.
let instances;

beforeAll(async () => {
  instances = await Promise.all([startFunctionInstance(), startFunctionInstance()]);
});

afterAll(() => Promise.all(instances.map((instance) => instance.close())));

describe("50 users who create a case at once", () => {
  let orgId, phones;

  const createPhoneWithUnsentCase = async (_, index) => {
    const user = await createUser({ orgIds: [orgId] });
    const device = await createDevice({}, instances[index % instances.length].ports);
    const session = await createSession(device, user);
    await signInSession(session, user);
    const caseId = randomUUID();
    await session.queue.enqueue({
      mutationType: "createCase",
      orgId,
      caseId,
      documentId: caseId,
      changedFields: { caseType: "burial", lastName: `Greene ${index}` },
    });
    return { device, session };
  };

  beforeEach(async () => {
    ({ id: orgId } = await createOrganisation());
    phones = await Promise.all(Array.from({ length: USER_COUNT }, createPhoneWithUnsentCase));
  });

  afterEach(async () => {
    for (const { device, session } of phones) {
      await session.close();
      await device.close();
    }
  });

  test(
    "get the numbers 1 to 50",
    async () => {
      await Promise.all(phones.map(({ session }) => session.sync.startSending()));

      const cases = await listServerDocuments("cases", { orgId });
      const sequences = cases.map(({ caseNumber }) => Number(caseNumber.split("-")[1]));
      expect(sequences.sort((first, second) => first - second)).toEqual(
        phones.map((_, index) => index + 1),
      );
    },
    TIMEOUT_MS,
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

  /** Sends the mutation again while it is deferred, as the phone does. */
  const sendMutation = async (mutation, instanceIndex) => {
    const { idToken } = [team.staff, team.director].find(({ id }) => id === mutation.authorId);
    const { ports } = instances[instanceIndex];
    const { results } = await callFunction(
      "applyMutations",
      { mutations: [mutation] },
      idToken,
      ports,
    );
    return results[0].status === "deferred" ? sendMutation(mutation, instanceIndex) : results[0];
  };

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
