import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { isCaseClosed } from "../../../domain/caseStatus";
import CaseDetailLoader from "../../components/caseDetail/CaseDetailLoader";
import ButtonRow from "../../components/common/ButtonRow";
import ScrollPage from "../../components/common/ScrollPage";
import SectionLabel from "../../components/common/SectionLabel";
import CaseTagList from "../../components/custody/CaseTagList";
import CustodyTimeline from "../../components/custody/CustodyTimeline";
import PrintSheet from "../../components/custody/PrintSheet";
import TagConflictBanners from "../../components/custody/TagConflictBanners";
import { useCaseDetailState } from "../../hooks/useCaseDetailState";
import { useCase, useCaseDocuments } from "../../hooks/useDocuments";
import { useCaseTags } from "../../hooks/useTags";

const TrackingContent = ({ caseId }) => {
  const navigation = useNavigation();
  const caseSummary = useCase(caseId);
  const tags = useCaseTags(caseId);
  const events = useCaseDocuments(caseId, "scanEvents");
  const [isPrintSheetOpen, setIsPrintSheetOpen] = useState(false);
  if (!caseSummary || !tags || !events) return null;

  const isClosed = isCaseClosed(caseSummary);
  const verifyAction = {
    label: "Verify identity",
    icon: "shield-check-outline",
    onPress: () => navigation.navigate("VerifyIdentity", { caseId }),
  };
  const printAction = {
    label: "Print",
    icon: "printer-outline",
    onPress: () => setIsPrintSheetOpen(true),
  };

  return (
    <ScrollPage>
      <TagConflictBanners caseId={caseId} />
      <CaseTagList caseSummary={caseSummary} tags={tags} />
      {events.length > 0 && (
        <>
          <ButtonRow actions={[!isClosed && verifyAction, printAction]} />
          <SectionLabel>Chain of custody</SectionLabel>
          <CustodyTimeline events={events} isReadOnly={isClosed} />
        </>
      )}
      <PrintSheet
        isOpen={isPrintSheetOpen}
        caseSummary={caseSummary}
        tags={tags}
        events={events}
        onClose={() => setIsPrintSheetOpen(false)}
      />
    </ScrollPage>
  );
};

const TrackingTab = ({ route }) => {
  const { caseId } = route.params;
  // Fetches the case's tags ahead of the background sync of all tags.
  useCaseDetailState(caseId, "tags");
  return (
    <CaseDetailLoader caseId={caseId} collection="scanEvents">
      <TrackingContent caseId={caseId} />
    </CaseDetailLoader>
  );
};

export default TrackingTab;
