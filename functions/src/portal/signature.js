import { createHmac, timingSafeEqual } from "node:crypto";

const MAX_TIMESTAMP_SKEW_S = 300;

const computeSignature = (signingKey, timestamp, rawBody) =>
  createHmac("sha256", signingKey).update(`${timestamp}.`).update(rawBody).digest("hex");

/** The headers of a request with `rawBody`, sent at `now` (epoch milliseconds). */
export const createSignedHeaders = (signingKey, rawBody, now) => {
  const timestamp = String(Math.floor(now / 1000));
  return {
    "content-type": "application/json",
    "laurel-timestamp": timestamp,
    "laurel-signature": computeSignature(signingKey, timestamp, rawBody),
  };
};

/** Returns `{ error, message }` for a request that must be refused, or null. */
export const getSignatureError = (signingKey, { headers, rawBody }, now) => {
  const timestamp = headers["laurel-timestamp"] ?? "";
  const signature = Buffer.from(headers["laurel-signature"] ?? "");
  const expected = Buffer.from(computeSignature(signingKey, timestamp, rawBody));
  if (signature.length !== expected.length || !timingSafeEqual(signature, expected)) {
    return {
      error: "invalid-signature",
      message: "Laurel-Signature does not match Laurel-Timestamp and the body",
    };
  }
  const isRecent = Math.abs(now / 1000 - Number(timestamp)) <= MAX_TIMESTAMP_SKEW_S;
  if (!isRecent) {
    return {
      error: "expired-timestamp",
      message: `Laurel-Timestamp must be Unix seconds within ${MAX_TIMESTAMP_SKEW_S} s of the current time`,
    };
  }
  return null;
};
