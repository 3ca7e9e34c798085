import { getFunctionUrl } from "../../dev/emulatorUrls.js";
import { getTestPorts } from "../../dev/environment.js";
import { resetEnrolment } from "../../scripts/provisioning/resetEnrolment.js";
import {
  callFunction,
  createOrganisation,
  createUser,
  getAdmin,
  getIdToken,
} from "../support/backend.js";
import { enableTwoFactor, getNextCode, getTwoFactorIdToken } from "../support/twoFactor.js";

const CALLABLE_NAMES = ["applyMutations", "disableTotp", "enrollTotp", "verifyTotp"];

const expectRefusal = (name, idToken) =>
  expect(callFunction(name, { code: getNextCode(), mutations: [] }, idToken)).rejects.toMatchObject(
    { code: "functions/unauthenticated" },
  );

const createTwoFactorUser = async () => {
  const user = await createUser({ orgIds: [(await createOrganisation()).id] });
  await enableTwoFactor(user);
  return user;
};

test("the tables below list every deployed callable", async () => {
  const response = await fetch(new URL("/backends", getFunctionUrl(getTestPorts(), "verifyTotp")));
  const { backends } = await response.json();

  const deployedNames = backends
    .flatMap((backend) => backend.functionTriggers)
    .filter((trigger) => trigger.labels?.["deployment-callable"])
    .map((trigger) => trigger.name);

  expect(deployedNames.sort()).toEqual(CALLABLE_NAMES);
});

test.each(CALLABLE_NAMES)("%s refuses a signed-out caller", async (name) => {
  await expectRefusal(name, undefined);
});

test.each(CALLABLE_NAMES)("%s refuses an account without a user document", async (name) => {
  const user = await createUser({ orgIds: [] });
  await getAdmin().firestore.doc(`users/${user.id}`).delete();

  await expectRefusal(name, await getIdToken(user));
});

test.each(CALLABLE_NAMES.filter((name) => name !== "verifyTotp"))(
  "%s refuses a password-only token",
  async (name) => {
    await expectRefusal(name, await getIdToken(await createTwoFactorUser()));
  },
);

test.each(CALLABLE_NAMES)("%s refuses a token from before a reset", async (name) => {
  const user = await createTwoFactorUser();
  const idToken = await getTwoFactorIdToken(user);

  await resetEnrolment(getAdmin(), user.email);

  await expectRefusal(name, idToken);
});
