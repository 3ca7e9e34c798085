import "@noble/hashes/sha2.js";
import "firebase/firestore";
import "@firebase/rules-unit-testing";
import "firebase-functions/https";
import "otpauth";
import { createOrganisation, createUser, callFunction, getIdToken } from "../support/backend.js";
test("x", async () => {
  const org = await createOrganisation();
  const user = await createUser({ orgIds: [org.id] });
  expect((await callFunction("echo", 2, await getIdToken(user))).uid).toBe(user.id);
});
