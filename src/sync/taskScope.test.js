import mitt from "mitt";

import { createTaskScope } from "./taskScope.js";

let events, scope, failingTask;

beforeEach(() => {
  jest.useFakeTimers();
  events = mitt();
  scope = createTaskScope(events);
  failingTask = jest.fn().mockRejectedValue(new Error("unavailable"));
});

afterEach(() => {
  scope.stop();
  jest.useRealTimers();
});

test("retries slow down, and never stop", async () => {
  scope.retry(failingTask);
  await jest.advanceTimersByTimeAsync(600_000);
  failingTask.mockClear();

  await jest.advanceTimersByTimeAsync(600_000);

  expect(failingTask.mock.calls.length).toBeGreaterThanOrEqual(10);
  expect(failingTask.mock.calls.length).toBeLessThanOrEqual(20);
});

test("a resume event retries at once", async () => {
  scope.retry(failingTask);
  await jest.advanceTimersByTimeAsync(0);

  events.emit("resume");
  await jest.advanceTimersByTimeAsync(0);

  expect(failingTask).toHaveBeenCalledTimes(2);
});

test("stopping a scope leaves no timer of its children", async () => {
  scope.createChild().retry(failingTask);
  await jest.advanceTimersByTimeAsync(0);

  scope.stop();

  expect(jest.getTimerCount()).toBe(0);
});

test("requests made while a worker runs cause one more run", async () => {
  const task = jest.fn(async () => {});
  const startWorker = scope.createWorker(task);

  await Promise.all([startWorker(), startWorker(), startWorker()]);

  expect(task).toHaveBeenCalledTimes(2);
});
