import { once } from "node:events";
import http from "node:http";
import { text } from "node:stream/consumers";
import { Mutex } from "async-mutex";

import { getTestPorts } from "../../../dev/environment.js";
import { HOST } from "../../../dev/ports.js";

const forwardRequest = async ({ url, headers: { authorization } }, body) => {
  const response = await fetch(`http://${HOST}:${getTestPorts().functions}${url}`, {
    method: "POST",
    headers: { "Content-Type": "application/json", ...(authorization && { authorization }) },
    body,
  });
  return { status: response.status, body: await response.text() };
};

/**
 * Passes function calls on one at a time, even when the caller has died meanwhile, because the
 * Firestore emulator takes about 3 s to end a deadlock between overlapping transactions. `ports`
 * are the emulators', with the gateway in place of the functions.
 */
export const createSerialGateway = async () => {
  const mutex = new Mutex();
  const server = http.createServer(async (request, response) => {
    try {
      const requestBody = await text(request);
      const { status, body } = await mutex.runExclusive(() => forwardRequest(request, requestBody));
      response.writeHead(status, { "Content-Type": "application/json" }).end(body);
    } catch (error) {
      // The request was cut short, or the emulator failed. The device sees a network error.
      response.destroy(error);
    }
  });
  await once(server.listen(0, HOST), "listening");
  return {
    ports: { ...getTestPorts(), functions: server.address().port },
    close: () => once(server.close(), "close"),
  };
};
