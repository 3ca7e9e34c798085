import { mergeReplyState } from "../family/message.js";
import { getCasePath } from "../paths.js";

/** `change` is `{ lastInboundAt }` or `{ answeredAt }`. */
export const updateReplyState = async (store, caseId, change) => {
  const caseSummary = await store.get(getCasePath(caseId));
  if (caseSummary) await store.update(caseSummary.path, mergeReplyState(caseSummary, change));
};
