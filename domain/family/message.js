import { z } from "zod";

import { getLengthError, MAX_MESSAGE_LENGTH } from "../limits.js";
import { getCaseChildPath } from "../paths.js";

export const MAX_DELIVERY_ATTEMPT_COUNT = 3;

export const getMessagePath = (caseId, messageId) =>
  getCaseChildPath(caseId, "messages", messageId);

export const getMessageLengthError = (text) => getLengthError(text.trim(), MAX_MESSAGE_LENGTH);

export const messageBodySchema = z
  .string()
  .trim()
  .min(1, "Write a message")
  .refine((body) => !getMessageLengthError(body), {
    error: ({ input }) => getMessageLengthError(input),
  });

/**
 * The case summary's reply fields after a family message arrives (`lastInboundAt`) or is answered
 * (`answeredAt`). Neither instant moves back, so the order of the events does not matter.
 */
export const mergeReplyState = (caseSummary, change) => {
  const getLatest = (field) => Math.max(caseSummary[field] ?? 0, change[field] ?? 0) || null;
  const lastInboundAt = getLatest("lastInboundAt");
  const answeredAt = getLatest("answeredAt");
  return { lastInboundAt, answeredAt, isAwaitingReply: (lastInboundAt ?? 0) > (answeredAt ?? 0) };
};
