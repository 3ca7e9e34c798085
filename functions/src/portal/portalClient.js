import { logger } from "firebase-functions";

import { createSignedHeaders } from "./signature.js";

const REQUEST_TIMEOUT_MS = 10_000;

export const createPortalClient = ({ url, signingKey }) => ({
  /** Resolves with whether the portal accepted `event`. */
  postEvent: async (event) => {
    const body = JSON.stringify(event);
    const logFailure = (cause) =>
      logger.warn("Portal delivery failed", { type: event.type, id: event.id, cause });
    try {
      const response = await fetch(url, {
        method: "POST",
        headers: createSignedHeaders(signingKey, body, Date.now()),
        body,
        // A followed redirect can turn the POST into a GET, whose 200 would count as delivery.
        redirect: "error",
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) logFailure(response.status);
      return response.ok;
    } catch (error) {
      logFailure(error.cause?.code ?? error.name);
      return false;
    }
  },
});
