export const createClock = () => ({
  now: () => Date.now(),
  // This can stop while the phone sleeps, so a difference is a lower bound on elapsed time.
  getMonotonicTime: () => performance.now(),
});
