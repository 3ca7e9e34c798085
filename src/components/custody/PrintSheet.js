import { renderCustodyRecord } from "../../../domain/print/custodyRecord";
import { renderTagLabels } from "../../../domain/print/tagLabels";
import { useMembers } from "../../hooks/useMembers";
import { useOrganisation } from "../../hooks/useOrganisation";
import ActionSheet from "../common/ActionSheet";
import usePrintActions from "../print/usePrintActions";

const PrintSheet = ({ isOpen, caseSummary, tags, events, onClose }) => {
  const organisation = useOrganisation();
  const members = useMembers();
  const { printDocument, shareDocument } = usePrintActions(caseSummary);

  const labels = {
    name: "QR labels",
    renderHtml: () => renderTagLabels({ organisation, caseSummary, tags }),
  };
  const custodyRecord = {
    name: "custody record",
    renderHtml: (stamp) =>
      renderCustodyRecord({ organisation, caseSummary, tags, events, members, ...stamp }),
  };
  const documents = tags.length > 0 ? [labels, custodyRecord] : [custodyRecord];

  const toActions = (document) => [
    {
      icon: "printer-outline",
      label: `Print ${document.name}`,
      onPress: () => printDocument(document),
    },
    {
      icon: "share-variant-outline",
      label: `Share ${document.name} as PDF`,
      onPress: () => shareDocument(document),
    },
  ];

  return (
    <ActionSheet
      isOpen={isOpen}
      title="Print"
      onClose={onClose}
      actions={documents.flatMap(toActions)}
    />
  );
};

export default PrintSheet;
