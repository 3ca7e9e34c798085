import { joinDetails } from "../../../domain/joinDetails";
import { formatZonedTime } from "../../../domain/zonedTime";
import TodayCaseList from "../../components/cases/TodayCaseList";
import { useOrganisation } from "../../hooks/useOrganisation";
import { useCasesWithServiceToday } from "../../hooks/useToday";

const EMPTY_STATE = {
  icon: "candle",
  title: "No services today",
  message: "A service appears here on its day, once its time is entered in Service Details.",
};

const ServicesTodayScreen = () => {
  const { timeZone } = useOrganisation();
  const formatService = ({ serviceAt, serviceLocation }) =>
    joinDetails([formatZonedTime(serviceAt, timeZone), serviceLocation]);

  return (
    <TodayCaseList
      title="Services today"
      caseRows={useCasesWithServiceToday()}
      tab="service"
      getFact={formatService}
      emptyState={EMPTY_STATE}
    />
  );
};

export default ServicesTodayScreen;
