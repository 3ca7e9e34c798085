import { isCaseClosed } from "../../../domain/caseStatus";
import { findDecedentTag } from "../../../domain/custody/decedentTag";
import { isPreNeedType } from "../../../domain/newCaseForm";
import Card from "../../components/common/Card";
import RefreshBar from "../../components/common/RefreshBar";
import ScrollPage from "../../components/common/ScrollPage";
import InformantRow from "../../components/family/InformantRow";
import LatestNoteCard from "../../components/notes/LatestNoteCard";
import CareAlertBanners from "../../components/overview/CareAlertBanners";
import CaseLinksCard from "../../components/overview/CaseLinksCard";
import CertificateCard from "../../components/overview/CertificateCard";
import DraftCard from "../../components/overview/DraftCard";
import FirstCallCard from "../../components/overview/FirstCallCard";
import ServiceRow from "../../components/overview/ServiceRow";
import WhereaboutsRow from "../../components/overview/WhereaboutsRow";
import NextTasksCard from "../../components/tasks/NextTasksCard";
import { useCaseDetailState } from "../../hooks/useCaseDetailState";
import { useCase, useCaseDocuments } from "../../hooks/useDocuments";
import { useLoadedCaseRecord } from "../../hooks/useLoadedCaseRecord";
import { useOrganisation } from "../../hooks/useOrganisation";

// There is no CaseDetailLoader here: the alerts come from the case summary, and must show even
// when the phone holds none of the details.
const OverviewTab = ({ navigation, route }) => {
  const { caseId } = route.params;
  const organisation = useOrganisation();
  const caseSummary = useCase(caseId);
  const vitals = useLoadedCaseRecord(caseId, "vitals");
  const demographics = useLoadedCaseRecord(caseId, "demographics");
  const intake = useLoadedCaseRecord(caseId, "intake");
  const tags = useCaseDocuments(caseId, "tags");
  const { isLoaded: areTagsLoaded, isRefreshing } = useCaseDetailState(caseId, "tags");
  if (!caseSummary || !tags) return null;

  const records = { caseSummary, vitals, demographics };
  const decedentTag = findDecedentTag(tags);
  const isPreNeed = isPreNeedType(organisation, caseSummary.caseType);
  const isUntagged = areTagsLoaded && !decedentTag && !isPreNeed;
  const isEditable = !isCaseClosed(caseSummary);
  const isAwaitingRemoval = isUntagged && isEditable;
  const editAlert = (field) =>
    navigation.navigate("EditCaseRecord", { caseId, collection: "intake", field });

  return (
    <>
      <RefreshBar isVisible={isRefreshing} />
      <ScrollPage>
        <CareAlertBanners caseSummary={caseSummary} onEdit={isEditable ? editAlert : undefined} />
        {isAwaitingRemoval && intake && <FirstCallCard caseId={caseId} intake={intake} />}
        <Card hasRows>
          {(decedentTag || isUntagged) && (
            <WhereaboutsRow
              caseId={caseId}
              tag={decedentTag}
              isAwaitingRemoval={isAwaitingRemoval}
            />
          )}
          <ServiceRow caseSummary={caseSummary} />
          <InformantRow caseId={caseId} />
        </Card>
        {caseSummary.status === "draft" && !isPreNeed && <DraftCard caseSummary={caseSummary} />}
        <CertificateCard {...records} isPreNeed={isPreNeed} />
        <NextTasksCard caseId={caseId} />
        <LatestNoteCard caseId={caseId} />
        <CaseLinksCard {...records} />
      </ScrollPage>
    </>
  );
};

export default OverviewTab;
