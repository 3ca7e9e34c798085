import { assertFails } from "@firebase/rules-unit-testing";
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
} from "firebase/firestore";
import { COLLECTIONS } from "../../domain/collections.js";
import {
  ADMITTED_CALLERS,
  createSharedQuery,
  ORG_ID,
  OTHER_ORG_ID,
  PERSONAL_COLLECTIONS,
  REFUSED_CALLERS,
  SERVER_ONLY_PATHS,
  setUpRulesFixture,
  SHARED_PATHS,
  USERS,
} from "./fixture.js";

const connect = setUpRulesFixture("demo-rules-shared");

const ORGANISATION_PATH = `organisations/${ORG_ID}`;
const SIGNED_OUT_CALLER = ["a signed-out caller", null, {}];
const ADMIN_CALLER = ["an admin", "coworker", {}];

describe.each(ADMITTED_CALLERS)("%s", (_description, userId, claims) => {
  test.each(SHARED_PATHS)("finds %s by query", async (path) => {
    const snapshot = await getDocs(createSharedQuery(connect(userId, claims), path));

    expect(snapshot.docs.map((document) => document.ref.path)).toContain(path);
  });

  test("reads the organisation", async () => {
    const snapshot = await getDoc(doc(connect(userId, claims), ORGANISATION_PATH));

    expect(snapshot.get("name")).toBe("Alder Creek");
  });
});

describe.each([SIGNED_OUT_CALLER, ...REFUSED_CALLERS])("%s", (_description, userId, claims) => {
  test.each(SHARED_PATHS)("cannot query the collection of %s", async (path) => {
    await assertFails(getDocs(createSharedQuery(connect(userId, claims), path)));
  });

  test.each([ORGANISATION_PATH, ...SHARED_PATHS])("cannot get %s", async (path) => {
    await assertFails(getDoc(doc(connect(userId, claims), path)));
  });
});

describe.each([SIGNED_OUT_CALLER, ADMITTED_CALLERS[0], ADMIN_CALLER, ...REFUSED_CALLERS])(
  "%s",
  (_description, userId, claims) => {
    test.each([ORGANISATION_PATH, "users/owner", ...SHARED_PATHS, ...SERVER_ONLY_PATHS])(
      "cannot write %s directly",
      async (path) => {
        const firestore = connect(userId, claims);
        const data = { orgId: ORG_ID, authorId: userId, version: 2, updatedAt: serverTimestamp() };

        await assertFails(setDoc(doc(firestore, `${path}-new`), data));
        await assertFails(updateDoc(doc(firestore, path), data));
        await assertFails(deleteDoc(doc(firestore, path)));
      },
    );

    test.each(SERVER_ONLY_PATHS)("cannot read %s", async (path) => {
      await assertFails(getDoc(doc(connect(userId, claims), path)));
    });
  },
);

test.each(["cases", "organisations", "users"])("a member cannot list all %s", async (name) => {
  await assertFails(getDocs(collection(connect("owner"), name)));
});

test("an admin cannot change the organisation's plan", async () => {
  await assertFails(updateDoc(doc(connect("coworker"), ORGANISATION_PATH), { plan: "premium" }));
});

describe("a user document", () => {
  test("is readable by its user with a password-only token", async () => {
    const snapshot = await getDoc(doc(connect("enrolled"), "users/enrolled"));

    expect(snapshot.data()).toEqual(USERS.enrolled);
  });

  test.each([SIGNED_OUT_CALLER, ADMIN_CALLER])("is not readable by %s", async (_title, userId) => {
    await assertFails(getDoc(doc(connect(userId), "users/owner")));
  });

  test.each([
    ["role", "director"],
    ["orgIds", [ORG_ID, OTHER_ORG_ID]],
    ["twoFactorEnabled", false],
    ["twoFactorVersion", 1],
  ])("does not let its user write %s", async (field, value) => {
    const firestore = connect("enrolled", { twoFactorVersion: 3 });

    await assertFails(updateDoc(doc(firestore, "users/enrolled"), { [field]: value }));
  });

  test("cannot be created by an account that lacks one", async () => {
    await assertFails(setDoc(doc(connect("unknown"), "users/unknown"), USERS.owner));
  });
});

test("the fixture covers every synced collection", () => {
  const sharedCollections = SHARED_PATHS.map((path) => path.split("/").at(-2));

  expect(new Set([...sharedCollections, ...PERSONAL_COLLECTIONS])).toEqual(
    new Set(Object.keys(COLLECTIONS)),
  );
});
