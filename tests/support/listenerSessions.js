import { once } from "node:events";
import { get } from "node:http";

import { HOST } from "../../dev/ports.js";

const SESSION_URL = /\/google\.firestore\.v1\.Firestore\/Listen\/channel\?\S*\bSID=[^&\s]+/;

/**
 * The Firestore emulator never times out a client that vanishes. It queues messages for it, and once
 * 10,000 are waiting the listeners of other clients can stall.
 */
export const trackListenerSessions = (firestorePort) => {
  const sessionUrls = new Set();
  return {
    /** `text` is a URL, or the start of an HTTP request. */
    recordRequest: (text) => {
      const sessionUrl = text.match(SESSION_URL)?.[0];
      if (sessionUrl) sessionUrls.add(sessionUrl.replace(/&RID=[^&]+/, ""));
    },
    terminateAll: async () => {
      for (const sessionUrl of sessionUrls) {
        const url = `http://${HOST}:${firestorePort}${sessionUrl}&RID=0&TYPE=terminate`;
        // A session that its client ended gets status 400, which is as good.
        // The emulator closes each connection after its answer, so none is reused.
        const [response] = await once(get(url, { agent: false }), "response");
        response.resume();
      }
    },
  };
};
