import { once } from "node:events";
import http from "node:http";
import path from "node:path";
import { buffer } from "node:stream/consumers";
import serveStatic from "serve-static";

import { HOST } from "../ports.js";

const PAGE_DIRECTORY = path.join(import.meta.dirname, "pages");

export const sendJson = (response, statusCode, body) =>
  response.writeHead(statusCode, { "content-type": "application/json" }).end(JSON.stringify(body));

/** Sends `toValue(snapshot)` as a server-sent event now and whenever `query` changes. */
export const streamSnapshots = (response, query, toValue) => {
  response.writeHead(200, { "content-type": "text/event-stream" });
  const unsubscribe = query.onSnapshot(
    (snapshot) => response.write(`data: ${JSON.stringify(toValue(snapshot))}\n\n`),
    () => response.end(),
  );
  response.on("close", unsubscribe);
};

/**
 * `routes` maps "METHOD /path" to `({ caseId, headers, rawBody }, response)`, where `caseId` is the
 * query parameter `case`. Any other request gets a file from pages/.
 */
export const startHttpServer = async (port, indexPage, routes) => {
  const servePage = serveStatic(PAGE_DIRECTORY, { index: indexPage });
  const url = `http://${HOST}:${port}`;

  const handleRequest = async (request, response) => {
    const { pathname, searchParams } = new URL(request.url, url);
    const route = routes[`${request.method} ${pathname}`];
    if (!route) {
      servePage(request, response, () => sendJson(response, 404, { message: "Not found" }));
      return;
    }
    const rawBody = await buffer(request);
    await route({ caseId: searchParams.get("case"), headers: request.headers, rawBody }, response);
  };

  const server = http.createServer((request, response) =>
    handleRequest(request, response).catch(({ message }) => sendJson(response, 500, { message })),
  );
  await once(server.listen(port, HOST), "listening");

  const close = () => {
    server.close();
    server.closeAllConnections();
    return once(server, "close");
  };
  return { url, close };
};
