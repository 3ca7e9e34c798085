import { assertFails } from "@firebase/rules-unit-testing";
import {
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  runTransaction,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
} from "firebase/firestore";
import {
  ADMITTED_CALLERS,
  createPersonalData,
  createPersonalQuery,
  getPersonalPath,
  OTHER_ORG_ID,
  PERSONAL_COLLECTIONS,
  REFUSED_CALLERS,
  setUpRulesFixture,
} from "./fixture.js";

const connect = setUpRulesFixture("demo-rules-personal");

const updateVersion = (reference) =>
  updateDoc(reference, { version: 2, updatedAt: serverTimestamp() });

const writeAsOwner = (name, changes, path = getPersonalPath(name, "owner")) =>
  setDoc(doc(connect("owner"), path), { ...createPersonalData(name, "owner"), ...changes });

describe.each(PERSONAL_COLLECTIONS)("%s", (name) => {
  test.each(ADMITTED_CALLERS)("%s finds their own by query", async (_title, userId, claims) => {
    const snapshot = await getDocs(createPersonalQuery(connect(userId, claims), name, userId));

    expect(snapshot.docs.map(({ ref }) => ref.path)).toContain(getPersonalPath(name, userId));
  });

  test.each(ADMITTED_CALLERS)("%s writes their own", async (_title, userId, claims) => {
    const reference = doc(connect(userId, claims), getPersonalPath(name, userId));

    await updateVersion(reference);

    expect((await getDoc(reference)).get("version")).toBe(2);
  });

  test.each(REFUSED_CALLERS)("%s cannot read their own", async (_title, userId, claims) => {
    await assertFails(getDocs(createPersonalQuery(connect(userId, claims), name, userId)));
  });

  test.each(REFUSED_CALLERS)("%s cannot write their own", async (_title, userId, claims) => {
    await assertFails(updateVersion(doc(connect(userId, claims), getPersonalPath(name, userId))));
  });

  describe.each([
    ["a signed-out caller", null],
    ["a coworker", "coworker"],
    ["a member of another organisation", "outsider"],
  ])("%s", (_description, userId) => {
    const path = getPersonalPath(name, "owner");

    test("cannot read another user's", async () => {
      await assertFails(getDoc(doc(connect(userId), path)));
      await assertFails(getDocs(createPersonalQuery(connect(userId), name, "owner")));
    });

    test("cannot write another user's", async () => {
      await assertFails(updateVersion(doc(connect(userId), path)));
    });

    test("cannot take over another user's", async () => {
      await assertFails(setDoc(doc(connect(userId), path), createPersonalData(name, userId)));
    });
  });

  test("the owner cannot delete one, because other devices sync by tombstone", async () => {
    await assertFails(deleteDoc(doc(connect("owner"), getPersonalPath(name, "owner"))));
  });

  test.each([
    ["an unknown field", { role: "admin" }],
    ["another owner", { userId: "coworker" }],
    ["another organisation", { orgId: OTHER_ORG_ID }],
    ["an updatedAt from the phone", { updatedAt: Timestamp.fromMillis(0) }],
    ["a version that is not an integer", { version: "2" }],
  ])("a write with %s is refused", async (_title, changes) => {
    await assertFails(writeAsOwner(name, changes));
  });

  test("a document under another id is refused", async () => {
    await assertFails(writeAsOwner(name, {}, `${name}/owner_other`));
  });
});

test.each([
  ["pins", { pinnedAt: "today" }],
  ["pins", { pinnedAt: null }],
  ["pins", { isDeleted: "no" }],
  ["readMarkers", { readNoteCount: -1 }],
  ["readMarkers", { readNoteCount: 1.5 }],
  ["preferences", { mutedKinds: ["weather"] }],
  ["preferences", { mutedKinds: "task" }],
  ["notifications", { read: "yes" }],
  ["notifications", { targetPath: "cases/case2" }],
])("%s refuses %j", async (name, changes) => {
  await assertFails(writeAsOwner(name, changes));
});

test.each(["pins", "readMarkers"])(
  "a transaction reads a missing document of %s and creates it",
  async (name) => {
    const firestore = connect("owner");
    const reference = doc(firestore, `${name}/owner_case2`);

    await runTransaction(firestore, async (transaction) => {
      await transaction.get(reference);
      transaction.set(reference, { ...createPersonalData(name, "owner"), caseId: "case2" });
    });

    expect((await getDoc(reference)).get("caseId")).toBe("case2");
  },
);

test("a missing pin does not tell a coworker that a case is unpinned", async () => {
  await assertFails(getDoc(doc(connect("coworker"), "pins/owner_case3")));
});

test("the recipient marks a notification read", async () => {
  const reference = doc(connect("owner"), getPersonalPath("notifications", "owner"));

  await updateDoc(reference, { read: true, version: 3, updatedAt: serverTimestamp() });

  expect((await getDoc(reference)).get("read")).toBe(true);
});
