import { formatPersonName } from "../../../domain/personName";
import { useRecordContext } from "../../hooks/useRecordContext";
import { useRecordForm } from "../../hooks/useRecordForm";
import { useSession } from "../../hooks/useSession";
import { showToast } from "../common/showToast";
import { useCloseScreen } from "../form/useCloseScreen";

/**
 * A record form that starts from `values` and saves through `saveEntry(session, caseSummary,
 * fields)`. It then confirms with `getConfirmation(fields)` and leaves the screen.
 */
const useEntryForm = ({ caseSummary, saveEntry, getConfirmation, ...formOptions }) => {
  const session = useSession();
  const closeScreen = useCloseScreen();
  return useRecordForm({
    ...formOptions,
    context: useRecordContext(),
    onSave: async ({ values }) => {
      await saveEntry(session, caseSummary, values);
      showToast({
        tone: "success",
        title: getConfirmation(values),
        message: formatPersonName(caseSummary),
      });
      closeScreen();
    },
  });
};

export default useEntryForm;
