import { request } from "node:http";

const OPENED = 1;
const HEADERS_RECEIVED = 2;
const LOADING = 3;
const DONE = 4;

/**
 * The part of React Native's XMLHttpRequest that Firestore's listener stream uses. As on a phone,
 * `responseText` grows while the response is open. Node's XMLHttpRequest packages hold it back
 * until the end, which stalls a listener for as long as the server keeps the stream open.
 */
export default class StreamingXMLHttpRequest {
  readyState = 0;
  status = 0;
  statusText = "";
  responseText = "";
  responseType = "";
  onreadystatechange = null;
  responseHeaders = {};

  open(method, url) {
    // The emulator closes a connection after its answer without saying so; none can be reused.
    this.request = request(url, { method, agent: false });
    this.request.on("response", (response) => this.readResponse(response));
    this.request.on("error", () => this.fail());
    this.setReadyState(OPENED);
  }

  setRequestHeader(name, value) {
    this.request.setHeader(name, value);
  }

  send(body) {
    this.request.end(body || undefined);
  }

  abort() {
    this.request.destroy();
    this.fail();
  }

  getResponseHeader(name) {
    return this.responseHeaders[name.toLowerCase()] ?? null;
  }

  getAllResponseHeaders() {
    return Object.entries(this.responseHeaders)
      .map(([name, value]) => `${name}: ${value}\r\n`)
      .join("");
  }

  readResponse(response) {
    this.status = response.statusCode;
    this.responseHeaders = response.headers;
    this.setReadyState(HEADERS_RECEIVED);
    response.setEncoding("utf8");
    response.on("data", (text) => {
      this.responseText += text;
      this.setReadyState(LOADING);
    });
    response.on("end", () => this.setReadyState(DONE));
    response.on("error", () => this.fail());
  }

  fail() {
    if (this.readyState === DONE) return;
    this.status = 0;
    this.setReadyState(DONE);
  }

  setReadyState(readyState) {
    if (this.readyState === DONE) return;
    this.readyState = readyState;
    this.onreadystatechange?.();
  }
}
