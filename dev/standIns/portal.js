import { randomUUID } from "node:crypto";

import { createSignedHeaders, getSignatureError } from "../../functions/src/portal/signature.js";
import { PORTAL_SIGNING_KEY } from "../environment.js";
import { createCaseRoutes } from "./caseRoutes.js";
import { getFunctionUrl } from "./functionUrl.js";
import { sendJson, streamSnapshots } from "./httpServer.js";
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
    const event = {
      type: "message.received",
      id: randomUUID(),
      version: 1,
      caseId,
      senderName,
      body,
      sentAt: new Date().toISOString(),
    };
    const eventJson = JSON.stringify(event);
    const webhookResponse = await fetch(getFunctionUrl(ports, "portalWebhook"), {
      method: "POST",
      headers: createSignedHeaders(PORTAL_SIGNING_KEY, eventJson, Date.now()),
      body: eventJson,
    });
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
