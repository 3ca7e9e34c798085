/** Each prompt consumes the next queued result (a value or a promise), or succeeds without one. */
export const createFakeBiometrics = () => {
  const queuedResults = [];
  let method = "face";
  let promptCount = 0;
  return {
    getMethod: async () => method,
    authenticate: async () => {
      promptCount += 1;
      return queuedResults.shift() ?? "success";
    },
    setMethod: (nextMethod) => {
      method = nextMethod;
    },
    queueResults: (...results) => {
      queuedResults.push(...results);
    },
    getPromptCount: () => promptCount,
  };
};
