import CaseDetailLoader from "../../components/caseDetail/CaseDetailLoader";
import EmptyState from "../../components/common/EmptyState";
import FloatingAction from "../../components/common/FloatingAction";
import ScrollPage from "../../components/common/ScrollPage";
import ServiceDetails from "../../components/service/ServiceDetails";
import { useCaseRecord } from "../../hooks/useDocuments";
import { useIsCaseEditable } from "../../hooks/useIsCaseEditable";

const NoServiceState = ({ onAdd }) => (
  <ScrollPage>
    {onAdd ? (
      <EmptyState
        icon="candle"
        title="No service arranged yet"
        message="Add the date, time, location and officiant as the family decides."
        action={{ label: "Add service details", icon: "plus", onPress: onAdd }}
      />
    ) : (
      <EmptyState icon="candle" tone="neutral" title="No service was recorded" />
    )}
  </ScrollPage>
);

const ServiceTab = ({ navigation, route }) => {
  const { caseId } = route.params;
  const service = useCaseRecord(caseId, "service");
  const isEditable = useIsCaseEditable(caseId);
  const openForm = (field) => navigation.navigate("EditService", { caseId, field });

  return (
    <CaseDetailLoader caseId={caseId} collection="service">
      {service === null && <NoServiceState onAdd={isEditable && (() => openForm())} />}
      {service && (
        <ScrollPage hasFloatingAction={isEditable}>
          <ServiceDetails service={service} onEdit={isEditable ? openForm : undefined} />
        </ScrollPage>
      )}
      {service && isEditable && (
        <FloatingAction
          icon="pencil-outline"
          label="Edit"
          aria-label="Edit service details"
          isAboveTabBar={false}
          onPress={() => openForm()}
        />
      )}
    </CaseDetailLoader>
  );
};

export default ServiceTab;
