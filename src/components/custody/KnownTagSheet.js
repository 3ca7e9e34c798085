import { useNavigation } from "@react-navigation/native";

import { isChecklistRequiredForRelease } from "../../../domain/custody/rules";
import { describeTag } from "../../../domain/custody/tags";
import { formatPersonName } from "../../../domain/personName";
import { useOpenCase } from "../../hooks/useOpenCase";
import BottomSheet from "../common/BottomSheet";
import ButtonRow from "./ButtonRow";
import CheckInPanel from "./CheckInPanel";
import TagSummary from "./TagSummary";

const KnownTagSheet = ({ tag, caseSummary, isInCase, onClose }) => {
  const navigation = useNavigation();
  const openCase = useOpenCase();
  const { caseId, code } = tag;

  const openRoute = (name, params) => {
    onClose();
    navigation.navigate(name, { caseId, ...params });
  };

  const openRelease = () =>
    isChecklistRequiredForRelease(caseSummary, tag)
      ? openRoute("SendToCremation", { releaseCode: code })
      : openRoute("ReleaseTag", { code });

  const openTracking = () => {
    onClose();
    openCase(caseId, "tracking");
  };

  return (
    <BottomSheet
      isOpen
      hasBackdrop={isInCase}
      label={`${describeTag(tag)}, ${formatPersonName(caseSummary)}`}
      onClose={onClose}
      footer={
        tag.status !== "cremated" && (
          <CheckInPanel
            tag={tag}
            caseSummary={caseSummary}
            onCheckedIn={onClose}
            onOpenChecklist={(location) => openRoute("SendToCremation", { location })}
          />
        )
      }
    >
      <TagSummary tag={tag} caseSummary={caseSummary} />
      <ButtonRow
        isCompact
        actions={[
          !isInCase && { label: "Open case", onPress: openTracking },
          tag.isInCare && { label: "Release", onPress: openRelease },
          { label: "Close", onPress: onClose },
        ]}
      />
    </BottomSheet>
  );
};

export default KnownTagSheet;
