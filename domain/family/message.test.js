import { mergeReplyState } from "./message.js";

test.each([
  ["a first message", {}, { lastInboundAt: 10 }, true],
  ["a reply to it", { lastInboundAt: 10 }, { answeredAt: 20 }, false],
  ["a reply written before it", { lastInboundAt: 10 }, { answeredAt: 5 }, true],
  [
    "an older reply delivered late",
    { lastInboundAt: 10, answeredAt: 20 },
    { answeredAt: 5 },
    false,
  ],
  ["a reply when the family never wrote", {}, { answeredAt: 5 }, false],
])("mergeReplyState derives isAwaitingReply after %s", (_, caseSummary, change, expected) => {
  expect(mergeReplyState(caseSummary, change).isAwaitingReply).toBe(expected);
});
