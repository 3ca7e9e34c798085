import { createEnrolment, evaluateAttempt } from "./attempts.js";

const MINUTE_MS = 60_000;
const TIMESTAMP = 1111111109_000;
const VALID_CODE = "081804";
const enrolment = createEnrolment("GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ");

test.each([
  [4, 0],
  [5, 5],
  [6, 0],
  [10, 10],
  [15, 20],
  [50, 60],
])("consecutive failure %d pauses attempts for %d minutes", (failureNumber, expectedMinutes) => {
  const attempt = evaluateAttempt(
    { ...enrolment, failureCount: failureNumber - 1 },
    "000000",
    TIMESTAMP,
  );

  expect(attempt.retryAfterMs).toBe(expectedMinutes * MINUTE_MS);
});

test("a valid code is accepted once the pause has ended, and clears the failure count", () => {
  const pausedEnrolment = { ...enrolment, failureCount: 5, pausedUntilMs: TIMESTAMP };

  expect(evaluateAttempt(pausedEnrolment, VALID_CODE, TIMESTAMP)).toMatchObject({
    isAccepted: true,
    changes: { failureCount: 0 },
  });
});
