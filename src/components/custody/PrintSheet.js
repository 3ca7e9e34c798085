import { renderCustodyRecord } from "../../../domain/print/custodyRecord";
import { renderTagLabels } from "../../../domain/print/tagLabels";
import { useAdapters } from "../../hooks/useAdapters";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useMembers } from "../../hooks/useMembers";
import { useOrganisation } from "../../hooks/useOrganisation";
import { useSession } from "../../hooks/useSession";
import ActionSheet from "../common/ActionSheet";
import { showToast } from "../common/showToast";

const reportFailure = () =>
  showToast({
    tone: "error",
    title: "The document could not be created",
    message: "Nothing in the case has changed. Try again.",
  });

const PrintSheet = ({ isOpen, caseSummary, tags, events, onClose }) => {
  const { printer } = useAdapters();
  const { getTime } = useSession();
  const organisation = useOrganisation();
  const members = useMembers();
  const printedBy = useCurrentUser().displayName;

  const createActions = (name, render) => {
    const fileName = `${caseSummary.caseNumber ?? caseSummary.lastName} ${name}`;
    return [
      {
        icon: "printer-outline",
        label: `Print ${name}`,
        onPress: () => render().then(printer.printHtml).catch(reportFailure),
      },
      {
        icon: "share-variant-outline",
        label: `Share ${name} as PDF`,
        onPress: () =>
          render()
            .then((html) => printer.sharePdf({ html, fileName }))
            .catch(reportFailure),
      },
    ];
  };

  const renderLabels = () => renderTagLabels({ organisation, caseSummary, tags });
  const renderRecord = async () =>
    renderCustodyRecord({
      organisation,
      caseSummary,
      tags,
      events,
      members,
      printedBy,
      printedAt: getTime(),
    });

  return (
    <ActionSheet
      isOpen={isOpen}
      title="Print"
      onClose={onClose}
      actions={[
        ...(tags.length > 0 ? createActions("QR labels", renderLabels) : []),
        ...createActions("custody record", renderRecord),
      ]}
    />
  );
};

export default PrintSheet;
