import { z } from "zod";

import { messageBodySchema } from "../../../domain/family/message.js";
import { MAX_NAME_LENGTH } from "../../../domain/limits.js";
import { idSchema } from "../../../domain/mutations/envelope.js";
import { storeInboundMessage } from "./inboundMessage.js";
import { getSignatureError } from "./signature.js";

// Holds the longest message even when JSON escapes every character as \uXXXX.
export const MAX_BODY_BYTES = 65_536;

// Firestore refuses a lone surrogate, which would fail every redelivery.
const textSchema = z.string().transform((text) => text.toWellFormed());

const eventSchema = z.object({
  type: z.literal("message.received"),
  id: idSchema.max(64),
  version: z.int().positive(),
  caseId: idSchema,
  senderName: textSchema.pipe(z.string().trim().min(1).max(MAX_NAME_LENGTH)),
  body: textSchema.pipe(messageBodySchema),
  sentAt: z.iso.datetime({ offset: true }).transform(Date.parse).pipe(z.number().min(0)),
});

const createRefusal = (statusCode, error, message) => ({ statusCode, body: { error, message } });

/** Returns the response as `{ statusCode, body }`. `request.body` is the parsed JSON. */
export const handleWebhook = async ({ firestore, signingKey }, request, now) => {
  const { method, headers, rawBody = Buffer.alloc(0) } = request;
  if (method !== "POST") {
    return createRefusal(405, "method-not-allowed", `The method must be POST, not ${method}`);
  }
  if (rawBody.length > MAX_BODY_BYTES) {
    const message = `The body has ${rawBody.length} bytes; the limit is ${MAX_BODY_BYTES}`;
    return createRefusal(413, "body-too-large", message);
  }
  const signatureError = getSignatureError(signingKey, { headers, rawBody }, now);
  if (signatureError) return { statusCode: 401, body: signatureError };

  const { data: event, error } = eventSchema.safeParse(request.body);
  if (error) return createRefusal(400, "invalid-event", z.prettifyError(error));

  const status = await storeInboundMessage(firestore, event, now);
  return status === "unknown-case"
    ? createRefusal(404, status, `No case has the caseId "${event.caseId}"`)
    : { statusCode: 200, body: { status } };
};
