import { getFirestore } from "firebase-admin/firestore";
import { onDocumentWritten } from "firebase-functions/firestore";
import { onRequest } from "firebase-functions/https";
import { defineSecret, defineString } from "firebase-functions/params";
import { onSchedule } from "firebase-functions/scheduler";

import { decodeSnapshot } from "../../../domain/firestoreCodec.js";
import { createPortalClient } from "./portalClient.js";
import { relayMessage } from "./relayMessage.js";
import { relayNoteChange } from "./relayNote.js";
import { resumeDeliveries } from "./resumeDeliveries.js";
import { handleWebhook } from "./webhook.js";

const portalUrl = defineString("PORTAL_URL", { description: "The planning portal's endpoint" });
const signingKey = defineSecret("PORTAL_SIGNING_KEY");
const secrets = [signingKey];

const createRelay = () => ({
  firestore: getFirestore(),
  portal: createPortalClient({ url: portalUrl.value(), signingKey: signingKey.value() }),
});

export const relayFamilyMessage = onDocumentWritten(
  { document: "cases/{caseId}/messages/{messageId}", retry: true, secrets },
  ({ data }) => relayMessage(createRelay(), decodeSnapshot(data.after)),
);

export const relaySharedNote = onDocumentWritten(
  { document: "cases/{caseId}/notes/{noteId}", retry: true, secrets },
  ({ data }) =>
    relayNoteChange(createRelay(), decodeSnapshot(data.before), decodeSnapshot(data.after)),
);

export const resumePortalDeliveries = onSchedule({ schedule: "every 5 minutes", secrets }, () =>
  resumeDeliveries(createRelay(), Date.now()),
);

export const portalWebhook = onRequest({ secrets }, async (request, response) => {
  const server = { firestore: getFirestore(), signingKey: signingKey.value() };
  const { statusCode, body } = await handleWebhook(server, request, Date.now());
  response.status(statusCode).json(body);
});
