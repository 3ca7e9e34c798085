/** Real time plus offsets, so that timers and network calls keep working. */
export const createFakeClock = () => {
  let advancedMs = 0;
  let offsetMs = 0;
  return {
    now: () => Date.now() + advancedMs + offsetMs,
    getMonotonicTime: () => performance.now() + advancedMs,
    /** Simulates elapsed time: moves both the wall clock and the monotonic clock. */
    advance: (durationMs) => {
      advancedMs += durationMs;
    },
    /** Simulates a wrongly set phone: moves the wall clock only. */
    setOffset: (nextOffsetMs) => {
      offsetMs = nextOffsetMs;
    },
  };
};
