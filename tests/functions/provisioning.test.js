import { randomUUID } from "node:crypto";
import example from "../../scripts/organisation.example.json";
import { provisionOrganisation } from "../../scripts/provisioning/provisionOrganisation.js";
import { getAdmin, getIdToken } from "../support/backend.js";

const admin = getAdmin();

function createOrganisationData() {
  return { ...example.organisation, id: randomUUID() };
}

function createUserData() {
  const id = randomUUID();
  const email = `${id}@example.com`;
  return { id, email, displayName: "Tom Becker", role: "staff", password: "first-password" };
}

const provision = (organisation, users) => provisionOrganisation(admin, { organisation, users });
const readDocument = async (path) => (await admin.firestore.doc(path).get()).data();
const readUser = (user) => readDocument(`users/${user.id}`);
const readMember = ({ id }, user) => readDocument(`organisations/${id}/members/${user.id}`);

let organisation;
let user;

beforeEach(async () => {
  organisation = createOrganisationData();
  user = createUserData();
  await provision(organisation, [user]);
});

test("a provisioned user can sign in", async () => {
  await expect(getIdToken(user)).resolves.toEqual(expect.any(String));
});

test("a provisioned user is an active member that phones can sync", async () => {
  expect(await readMember(organisation, user)).toEqual({
    orgId: organisation.id,
    displayName: "Tom Becker",
    email: user.email,
    role: "staff",
    isActive: true,
    version: 1,
    updatedAt: expect.objectContaining({ seconds: expect.any(Number) }),
  });
});

test("a second run leaves an unchanged member as it was", async () => {
  const member = await readMember(organisation, user);

  await provision(organisation, [user]);

  expect(await readMember(organisation, user)).toEqual(member);
});

test("a second run keeps the password", async () => {
  await provision(organisation, [{ ...user, password: "second-password" }]);

  await expect(getIdToken(user)).resolves.toEqual(expect.any(String));
});

test("a second run keeps the two-factor fields", async () => {
  const twoFactorFields = { twoFactorEnabled: true, twoFactorVersion: 3 };
  await admin.firestore.doc(`users/${user.id}`).update(twoFactorFields);

  await provision(organisation, [user]);

  expect(await readUser(user)).toMatchObject(twoFactorFields);
});

test("a second run keeps syncEpoch", async () => {
  await admin.firestore.doc(`organisations/${organisation.id}`).update({ syncEpoch: 7 });

  await provision(organisation, [user]);

  expect(await readDocument(`organisations/${organisation.id}`)).toMatchObject({ syncEpoch: 7 });
});

test("joining a second organisation keeps the first", async () => {
  const second = createOrganisationData();

  await provision(second, [user]);

  expect((await readUser(user)).orgIds).toEqual([organisation.id, second.id]);
});

test("a new name reaches the user's other organisations", async () => {
  await provision(createOrganisationData(), [{ ...user, displayName: "Tom Hill" }]);

  expect(await readMember(organisation, user)).toMatchObject({
    displayName: "Tom Hill",
    version: 2,
  });
});

test("a user dropped from the file becomes an inactive member", async () => {
  await provision(organisation, [createUserData()]);

  expect(await readMember(organisation, user)).toMatchObject({ isActive: false, version: 2 });
});

test("a user dropped from the file loses that organisation alone", async () => {
  const second = createOrganisationData();
  await provision(second, [user]);

  await provision(organisation, [createUserData()]);

  expect((await readUser(user)).orgIds).toEqual([second.id]);
});

test("a former member who is listed again becomes active", async () => {
  await provision(organisation, [createUserData()]);

  await provision(organisation, [user]);

  expect(await readMember(organisation, user)).toMatchObject({ isActive: true, version: 3 });
});

test("an id that belongs to another email is refused before anything is written", async () => {
  const second = createOrganisationData();

  const result = provision(second, [{ ...createUserData(), id: user.id }]);

  await expect(result).rejects.toThrow(`users[0]: id "${user.id}"`);
  expect(await readDocument(`organisations/${second.id}`)).toBeUndefined();
});
