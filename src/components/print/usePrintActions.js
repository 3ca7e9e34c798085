import { useMutation } from "@tanstack/react-query";

import { useAdapters } from "../../hooks/useAdapters";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useSession } from "../../hooks/useSession";
import { showToast } from "../common/showToast";

const reportFailure = (error, { name }) =>
  showToast({
    tone: "error",
    title: `The ${name} could not be created`,
    message: "Nothing in the case has changed. Try again.",
  });

/**
 * Prints or shares one of a case's documents. Both actions take `{ name, renderHtml }`;
 * `renderHtml({ printedBy, printedAt })` returns the HTML or a promise of it.
 */
const usePrintActions = ({ caseNumber, lastName }) => {
  const { printer } = useAdapters();
  const { getTime } = useSession();
  const printedBy = useCurrentUser().displayName;
  const getStamp = () => ({ printedBy, printedAt: getTime() });

  const printing = useMutation({
    mutationFn: async ({ renderHtml }) => printer.printHtml(await renderHtml(getStamp())),
    onError: reportFailure,
  });
  const sharing = useMutation({
    mutationFn: async ({ name, renderHtml }) =>
      printer.sharePdf({
        html: await renderHtml(getStamp()),
        fileName: `${caseNumber ?? lastName} ${name}`,
      }),
    onError: reportFailure,
  });

  return {
    printDocument: printing.mutate,
    shareDocument: sharing.mutate,
    isSharing: sharing.isPending,
  };
};

export default usePrintActions;
