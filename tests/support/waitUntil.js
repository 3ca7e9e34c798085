import { performance } from "node:perf_hooks";
import { setTimeout as sleep } from "node:timers/promises";

const POLL_INTERVAL_MS = 50;

/** Polls `condition`, which may be asynchronous, and resolves with its first truthy result. */
export async function waitUntil(condition, { timeoutMs = 30_000 } = {}) {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const result = await condition();
    if (result) return result;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`The condition was still falsy after ${timeoutMs} ms: ${condition}`);
}
