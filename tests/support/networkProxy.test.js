import { once } from "node:events";
import http from "node:http";
import { HOST } from "../../dev/ports.js";
import { createNetworkProxy } from "./networkProxy.js";
import { waitUntil } from "./waitUntil.js";

let server;
let proxy;
let receivedCount;

async function sendRequest() {
  const response = await fetch(`http://${HOST}:${proxy.firebaseConfig.emulators.functionsPort}`);
  return response.text();
}

beforeEach(async () => {
  receivedCount = 0;
  server = http.createServer((request, response) => {
    receivedCount += 1;
    response.end("reply");
  });
  await once(server.listen(0, HOST), "listening");
  const { port } = server.address();
  proxy = await createNetworkProxy({ auth: port, firestore: port, functions: port });
});

afterEach(async () => {
  await proxy.close();
  await once(server.close(), "close");
});

test("counts the requests that it forwards", async () => {
  await sendRequest();
  await sendRequest();

  expect(proxy.getRequestCount()).toBe(2);
});

test("delivers the response when it adds latency", async () => {
  proxy.setLatency(20);

  await expect(sendRequest()).resolves.toBe("reply");
});

test("a request fails without reaching the server after cut", async () => {
  proxy.cut();

  await expect(sendRequest()).rejects.toThrow("fetch failed");
  expect(receivedCount).toBe(0);
});

test("a request succeeds after restore", async () => {
  proxy.cut();
  proxy.restore();

  await expect(sendRequest()).resolves.toBe("reply");
});

test("a request made while hanging never reaches the server", async () => {
  proxy.hang();
  const request = sendRequest();
  await waitUntil(() => proxy.getRequestCount() === 1);
  proxy.restore();

  await expect(request).rejects.toThrow("fetch failed");
  expect(receivedCount).toBe(0);
});

test("dropNextResponse loses the response of a request that reached the server", async () => {
  proxy.dropNextResponse();

  await expect(sendRequest()).rejects.toThrow("fetch failed");
  expect(receivedCount).toBe(1);
});
