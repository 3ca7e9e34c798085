import { useRef, useState } from "react";

import { recordIdentityCheck } from "../services/scanEvents";
import { lookUpTag } from "../services/tags";
import { useAdapters } from "./useAdapters";
import { useSaveAction } from "./useSaveAction";
import { useSession } from "./useSession";

/**
 * `checkCode(code)` compares a tag with the case through `matchesCase(tag, caseId)`, and records
 * the outcome. `result` is `{ code, isMatch, isRecorded, tag, holderCase }` until `clearResult`.
 */
export const useIdentityCheck = (caseSummary, matchesCase) => {
  const session = useSession();
  const { haptics } = useAdapters();
  const runSave = useSaveAction();
  const [result, setResult] = useState(null);
  // The camera keeps reading while the check is being saved.
  const hasCodeRef = useRef(false);

  const checkCode = async (code) => {
    if (hasCodeRef.current) return;
    hasCodeRef.current = true;
    const { tag, caseSummary: holderCase } = await lookUpTag(session, caseSummary.orgId, code);
    const isMatch = matchesCase(tag, caseSummary.id);
    const isRecorded = await runSave(() =>
      recordIdentityCheck(session, caseSummary, { code, isMatch }),
    );
    setResult({ code, isMatch, isRecorded, tag, holderCase });
    await (isMatch ? haptics.notifySuccess() : haptics.notifyError());
  };

  const clearResult = () => {
    hasCodeRef.current = false;
    setResult(null);
  };

  return { result, checkCode, clearResult };
};
