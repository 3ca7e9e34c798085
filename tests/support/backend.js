import { randomUUID } from "node:crypto";
import { connectAdmin } from "../../dev/admin.js";
import { createFirebaseConfig, getTestPorts } from "../../dev/environment.js";
import { getAuthUrl, getFunctionUrl } from "../../dev/emulatorUrls.js";
import { saveOrganisation } from "../../scripts/provisioning/saveOrganisation.js";
import { saveAccount, saveMembership } from "../../scripts/provisioning/saveUser.js";

export { waitUntil } from "./waitUntil.js";

const PASSWORD = "test-password";

const createdUserIds = [];

function createUniqueId(prefix) {
  return `${prefix}-${randomUUID().replaceAll("-", "").slice(0, 16)}`;
}

async function postJson(url, body, headers) {
  const response = await fetch(url, {
    method: "POST",
    headers: { "Content-Type": "application/json", ...headers },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.headers.get("Content-Type")?.includes("json")) {
    throw new Error(`POST ${url} returned status ${response.status}: ${text}`);
  }
  return JSON.parse(text);
}

export function getFirebaseConfig() {
  return createFirebaseConfig(getTestPorts());
}

export function getAdmin() {
  return connectAdmin(getTestPorts());
}

/** Creates an organisation with a unique id, and returns its fields with that `id`. */
export async function createOrganisation(overrides) {
  const organisation = {
    id: createUniqueId("org"),
    name: "Maple Grove Funeral Home",
    country: "US",
    timeZone: "America/Chicago",
    plan: "standard",
    ancestryOptions: ["English", "French", "German", "Irish", "Italian", "Mexican"],
    locations: ["Removal vehicle", "Cooler", "Preparation room", "Chapel", "Crematory"],
    crematoryLocations: ["Crematory"],
    caseTypes: [
      { id: "burial", name: "Burial", isPreNeed: false },
      { id: "cremation", name: "Cremation", isPreNeed: false },
      { id: "pre-need", name: "Pre-need", isPreNeed: true },
    ],
    taskTemplates: [],
    ...overrides,
  };
  await saveOrganisation(getAdmin(), organisation);
  return organisation;
}

export async function createUser({ orgIds, role = "director", displayName = "Dana Whitfield" }) {
  const id = createUniqueId("user");
  const user = { id, email: `${id}@example.com`, password: PASSWORD, displayName, role };
  await saveAccount(getAdmin(), user);
  createdUserIds.push(id);
  for (const orgId of orgIds) await saveMembership(getAdmin(), { orgId, userId: id });
  return user;
}

/**
 * The Firestore emulator keeps the listeners of a web client that is gone, and runs their queries
 * again at every commit, which slows all later tests. It drops a listener only when the rules refuse
 * it. So after a test with screens, the users created so far lose their documents.
 */
export async function revokeCreatedUsers() {
  const { firestore } = getAdmin();
  const batch = firestore.batch();
  for (const id of createdUserIds.splice(0)) batch.delete(firestore.doc(`users/${id}`));
  await batch.commit();
}

/** Signs in with the password, so the token has no second-factor claim. */
export async function getIdToken({ email, password }) {
  const { idToken, error } = await postJson(getAuthUrl(getTestPorts(), "signInWithPassword"), {
    email,
    password,
    returnSecureToken: true,
  });
  if (error) throw new Error(`Sign-in as ${email} failed: ${error.message}`);
  return idToken;
}

/**
 * Calls a callable function, signed out when `idToken` is omitted, and returns its result. A
 * refusal rejects with the client SDK's `code` (such as "functions/permission-denied") and `details`.
 */
export async function callFunction(name, data, idToken, ports = getTestPorts()) {
  const headers = idToken ? { Authorization: `Bearer ${idToken}` } : {};
  const { result, error } = await postJson(
    getFunctionUrl(ports, name),
    { data: data ?? null },
    headers,
  );
  if (error) {
    const code = `functions/${error.status.toLowerCase().replaceAll("_", "-")}`;
    throw Object.assign(new Error(error.message), { code, details: error.details });
  }
  return result;
}
