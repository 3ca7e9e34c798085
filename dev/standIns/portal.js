import { getSignatureError } from "../../functions/src/portal/signature.js";
import { PORTAL_SIGNING_KEY } from "../environment.js";
import { createCaseRoutes } from "./caseRoutes.js";
import { sendJson, streamSnapshots } from "./httpServer.js";
import { createReceivedEvent, postSignedEvent } from "./inboundEvents.js";
import {
  decodeThread,
  getThreadReference,
  readPortalThread,
  setPortalFailing,
  storePortalEvent,
} from "./portalStore.js";

export const createPortalRoutes = ({ firestore, ports }) => {
  const receiveEvent = async (request, response) => {
    const signatureError = getSignatureError(PORTAL_SIGNING_KEY, request, Date.now());
    if (signatureError) return sendJson(response, 401, signatureError);

    const event = JSON.parse(request.rawBody);
    if ((await readPortalThread(firestore, event.caseId)).isFailing) {
      return sendJson(response, 503, { message: "isFailing is set for this case" });
    }
    await storePortalEvent(firestore, event);
    return sendJson(response, 200, {});
  };

  const sendFamilyMessage = async ({ caseId, rawBody }, response) => {
    const { senderName, body } = JSON.parse(rawBody);
    const event = createReceivedEvent({ caseId, senderName, body });
    const webhookResponse = await postSignedEvent(ports, event);
    if (webhookResponse.ok) await storePortalEvent(firestore, event);
    sendJson(response, webhookResponse.status, await webhookResponse.json());
  };

  return {
    ...createCaseRoutes(firestore),
    "POST /": receiveEvent,
    "POST /api/messages": sendFamilyMessage,
    "GET /api/thread": ({ caseId }, response) =>
      streamSnapshots(response, getThreadReference(firestore, caseId), decodeThread),
    "POST /api/failure": async ({ caseId, rawBody }, response) => {
      await setPortalFailing(firestore, caseId, JSON.parse(rawBody).isFailing);
      sendJson(response, 200, {});
    },
  };
};
