import { ActivityIndicator } from "react-native-paper";

import { renderVitalsWorksheet } from "../../../domain/print/vitalsWorksheet";
import { useRecordContext } from "../../hooks/useRecordContext";
import Icon from "../common/Icon";
import ListRow from "../common/ListRow";
import RowText from "../common/RowText";
import usePrintActions from "../print/usePrintActions";

const WorksheetRow = ({ caseSummary, vitals, demographics }) => {
  const context = useRecordContext();
  const { shareDocument, isSharing } = usePrintActions(caseSummary);
  const worksheet = {
    name: "vitals worksheet",
    renderHtml: (stamp) =>
      renderVitalsWorksheet({ caseSummary, vitals, demographics, context, ...stamp }),
  };

  return (
    <ListRow isDisabled={isSharing} onPress={() => shareDocument(worksheet)}>
      <Icon name="file-sign" color="primary" />
      <RowText label="Vitals worksheet" description="A PDF for the informant to check and sign" />
      {isSharing ? (
        <ActivityIndicator aria-label="Creating the worksheet" size={20} />
      ) : (
        <Icon name="share-variant-outline" size={20} />
      )}
    </ListRow>
  );
};

export default WorksheetRow;
