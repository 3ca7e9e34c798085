import { EventEmitter, once } from "node:events";
import net from "node:net";
import { setTimeout as sleep } from "node:timers/promises";
import { createFirebaseConfig, getTestPorts } from "../../dev/environment.js";
import { HOST } from "../../dev/ports.js";
import { trackListenerSessions } from "./listenerSessions.js";

const SERVICES = ["auth", "firestore", "functions"];
const HTTP_REQUEST_LINE = /^[A-Z]+ \S+ HTTP\/1\.1\r\n/;
const MUTATION_MARKER = '"mutationType"';

/**
 * Creates one device's network: a TCP proxy in front of each emulator. Pass its `firebaseConfig`
 * to the app, and `close` it after the test.
 */
export async function createNetworkProxy(targetPorts = getTestPorts()) {
  const sockets = new Set();
  const events = new EventEmitter();
  const listenerSessions = trackListenerSessions(targetPorts.firestore);
  let state = "connected";
  let oneWayLatencyMs = 0;
  let requestCount = 0;
  let shouldDropResponse = false;

  function destroySockets() {
    for (const socket of sockets) socket.destroy();
  }

  function trackSocket(socket) {
    sockets.add(socket);
    socket.on("close", () => sockets.delete(socket));
    // A reset is how a cut connection ends. The "close" event that follows ends the other side.
    socket.on("error", () => socket.destroy());
  }

  function forwardData(source, destination, filterChunk) {
    let delivery = Promise.resolve();
    const enqueue = (deliver) => {
      const delay = oneWayLatencyMs > 0 && sleep(oneWayLatencyMs);
      delivery = Promise.all([delivery, delay]).then(deliver);
    };
    source.on("data", (chunk) => {
      if (filterChunk(chunk) && state === "connected") enqueue(() => destination.write(chunk));
    });
    source.on("close", () => {
      if (state !== "hanging") enqueue(() => destination.end());
    });
  }

  function handleConnection(service, client) {
    trackSocket(client);
    if (state === "cut") {
      client.destroy();
      return;
    }
    const server = net.connect({ port: targetPorts[service], host: HOST, noDelay: true });
    trackSocket(server);
    let isResponseDropped = false;
    let hasSentMutations = false;

    forwardData(client, server, (chunk) => {
      if (service === "functions" && state === "connected" && chunk.includes(MUTATION_MARKER)) {
        hasSentMutations = true;
        events.emit("mutationRequest");
      }
      const text = chunk.toString("latin1");
      if (!HTTP_REQUEST_LINE.test(text)) return true;
      listenerSessions.recordRequest(text);
      requestCount += 1;
      if (service === "functions" && shouldDropResponse && state === "connected") {
        shouldDropResponse = false;
        isResponseDropped = true;
      }
      return true;
    });
    forwardData(server, client, () => {
      if (hasSentMutations) events.emit("mutationResponse");
      hasSentMutations = false;
      if (isResponseDropped) client.destroy();
      return !isResponseDropped;
    });
  }

  const listeners = [];
  const ports = {};
  for (const service of SERVICES) {
    const listener = net.createServer({ noDelay: true }, (client) =>
      handleConnection(service, client),
    );
    await once(listener.listen(0, HOST), "listening");
    listeners.push(listener);
    ports[service] = listener.address().port;
  }

  return {
    firebaseConfig: createFirebaseConfig(ports),

    /** Closes every connection and refuses new ones, as in airplane mode. */
    cut() {
      state = "cut";
      destroySockets();
    },

    /** Keeps connections open and delivers nothing, as on a signal too weak to carry data. */
    hang() {
      state = "hanging";
    },

    restore() {
      // Connections that hung have lost bytes and cannot resume.
      if (state === "hanging") destroySockets();
      state = "connected";
    },

    /** Lets the next function call reach the server, then closes its connection unanswered. */
    dropNextResponse() {
      shouldDropResponse = true;
    },

    /** Resolves when the device next posts mutations. The request goes on to the server. */
    waitForMutationRequest: () => once(events, "mutationRequest"),

    /** Resolves when the server next answers posted mutations. The answer is never delivered. */
    hangAtMutationResponse: () =>
      new Promise((resolve) => {
        events.once("mutationResponse", () => {
          state = "hanging";
          resolve();
        });
      }),

    setLatency(roundTripMs) {
      oneWayLatencyMs = roundTripMs / 2;
    },

    /** Counts HTTP/1.1 requests, the phone's only kind. Firestore's Node build uses gRPC instead. */
    getRequestCount: () => requestCount,

    async close() {
      const closed = listeners.map((listener) => once(listener.close(), "close"));
      destroySockets();
      await Promise.all([...closed, listenerSessions.terminateAll()]);
    },
  };
}
