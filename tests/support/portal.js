import { getTestPorts } from "../../dev/environment.js";
import { createReceivedEvent, postSignedEvent } from "../../dev/standIns/inboundEvents.js";
import { readPortalThread, setPortalFailing } from "../../dev/standIns/portalStore.js";
import { getAdmin } from "./backend.js";

export const createInboundEvent = (caseId, fields) =>
  createReceivedEvent({
    caseId,
    senderName: "Claire O’Neill",
    body: "Is there room for a photo table?",
    ...fields,
  });

/** Posts `event` as the portal does, and resolves with `{ statusCode, ...responseBody }`. */
export const postToWebhook = async (event, signingOptions) => {
  const response = await postSignedEvent(getTestPorts(), event, signingOptions);
  return { statusCode: response.status, ...(await response.json()) };
};

/** What the portal stand-in holds for the case: the latest event of each reply and note. */
export const listPortalEntries = async (caseId) =>
  (await readPortalThread(getAdmin().firestore, caseId)).entries;

export const startPortalOutage = (caseId) => setPortalFailing(getAdmin().firestore, caseId, true);

export const endPortalOutage = (caseId) => setPortalFailing(getAdmin().firestore, caseId, false);
