import { randomUUID } from "node:crypto";

import { createSignedHeaders } from "../../functions/src/portal/signature.js";
import { getFunctionUrl } from "../emulatorUrls.js";
import { PORTAL_SIGNING_KEY } from "../environment.js";

/** A family's message as the portal posts it. `fields` has `caseId`, `senderName` and `body`. */
export const createReceivedEvent = (fields) => ({
  type: "message.received",
  id: randomUUID(),
  version: 1,
  sentAt: new Date().toISOString(),
  ...fields,
});

/** Signs `event` with `key` at `now`, and resolves with the webhook's response. */
export const postSignedEvent = (
  ports,
  event,
  { key = PORTAL_SIGNING_KEY, now = Date.now() } = {},
) => {
  const body = JSON.stringify(event);
  const headers = createSignedHeaders(key, body, now);
  return fetch(getFunctionUrl(ports, "portalWebhook"), { method: "POST", headers, body });
};
