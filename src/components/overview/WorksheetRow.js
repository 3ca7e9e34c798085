import { useMutation } from "@tanstack/react-query";
import { ActivityIndicator } from "react-native-paper";

import { renderVitalsWorksheet } from "../../../domain/print/vitalsWorksheet";
import { useAdapters } from "../../hooks/useAdapters";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useRecordContext } from "../../hooks/useRecordContext";
import { useSession } from "../../hooks/useSession";
import Icon from "../common/Icon";
import ListRow from "../common/ListRow";
import RowText from "../common/RowText";
import { showToast } from "../common/showToast";

const reportFailure = () =>
  showToast({
    tone: "error",
    title: "The worksheet could not be created",
    message: "Nothing in the case has changed. Try again.",
  });

const WorksheetRow = ({ caseSummary, vitals, demographics }) => {
  const { printer } = useAdapters();
  const { getTime } = useSession();
  const context = useRecordContext();
  const printedBy = useCurrentUser().displayName;

  const { mutate: shareWorksheet, isPending } = useMutation({
    mutationFn: () =>
      printer.sharePdf({
        html: renderVitalsWorksheet({
          caseSummary,
          vitals,
          demographics,
          context,
          printedBy,
          printedAt: getTime(),
        }),
        fileName: `${caseSummary.caseNumber ?? caseSummary.lastName} vitals worksheet`,
      }),
    onError: reportFailure,
  });

  return (
    <ListRow isDisabled={isPending} onPress={() => shareWorksheet()}>
      <Icon name="file-sign" color="primary" />
      <RowText label="Vitals worksheet" description="A PDF for the informant to check and sign" />
      {isPending ? (
        <ActivityIndicator aria-label="Creating the worksheet" size={20} />
      ) : (
        <Icon name="share-variant-outline" size={20} />
      )}
    </ListRow>
  );
};

export default WorksheetRow;
