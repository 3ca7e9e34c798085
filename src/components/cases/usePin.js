import { getPersonalPath } from "../../../domain/paths";
import { MAX_PIN_COUNT, pinCase, unpinCase } from "../../services/pins";
import { useAdapters } from "../../hooks/useAdapters";
import { useDocument } from "../../hooks/useDocuments";
import { useOrganisation } from "../../hooks/useOrganisation";
import { useSaveAction } from "../../hooks/useSaveAction";
import { useSession } from "../../hooks/useSession";
import { showToast } from "../common/showToast";

/** Returns `setPinned(caseId, isPinned)`, which tells the user when the pin limit is reached. */
export const useSetPinned = () => {
  const orgId = useOrganisation().id;
  const { haptics } = useAdapters();
  const runSave = useSaveAction();

  const savePin = async (session, caseId) => {
    if (await pinCase(session, { orgId, caseId })) return;
    haptics.notifyWarning();
    showToast({
      tone: "warning",
      title: "Unpin a case first",
      message: `You can pin up to ${MAX_PIN_COUNT} cases.`,
    });
  };

  return (caseId, isPinned) =>
    runSave((session) =>
      isPinned ? savePin(session, caseId) : unpinCase(session, { orgId, caseId }),
    );
};

export const usePin = (caseId) => {
  const pin = useDocument(getPersonalPath("pins", useSession().userId, caseId));
  const setPinned = useSetPinned();
  const isPinned = Boolean(pin) && !pin.isDeleted;
  return { isPinned, togglePin: () => setPinned(caseId, !isPinned) };
};
