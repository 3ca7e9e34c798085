/** For requests that have no timeout of their own, and would wait for good on a hung connection. */
export const withTimeout = (promise, timeoutMs) =>
  new Promise((resolve, reject) => {
    const error = Object.assign(new Error(`No answer in ${timeoutMs} ms`), { code: "unavailable" });
    const timer = setTimeout(() => reject(error), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
