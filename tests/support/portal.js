import { randomUUID } from "node:crypto";

import { PORTAL_SIGNING_KEY } from "../../dev/environment.js";
import { readPortalThread, setPortalFailing } from "../../dev/standIns/portalStore.js";
import { createSignedHeaders } from "../../functions/src/portal/signature.js";
import { getAdmin, getFunctionUrl } from "./backend.js";

export const createInboundEvent = (caseId, fields) => ({
  type: "message.received",
  id: randomUUID(),
  version: 1,
  caseId,
  senderName: "Claire O’Neill",
  body: "Is there room for a photo table?",
  sentAt: new Date().toISOString(),
  ...fields,
});

/** Posts `event` as the portal does, and resolves with `{ statusCode, ...responseBody }`. */
export const postToWebhook = async (event, { key = PORTAL_SIGNING_KEY, now = Date.now() } = {}) => {
  const body = JSON.stringify(event);
  const headers = createSignedHeaders(key, body, now);
  const response = await fetch(getFunctionUrl("portalWebhook"), { method: "POST", headers, body });
  return { statusCode: response.status, ...(await response.json()) };
};

/** What the portal stand-in holds for the case: the latest event of each reply and note. */
export const listPortalEntries = async (caseId) =>
  (await readPortalThread(getAdmin().firestore, caseId)).entries;

export const startPortalOutage = (caseId) => setPortalFailing(getAdmin().firestore, caseId, true);

export const endPortalOutage = (caseId) => setPortalFailing(getAdmin().firestore, caseId, false);
