import { joinDetails } from "../../../domain/joinDetails";
import { formatShortZonedDateTime } from "../../../domain/zonedTime";
import { useOpenCase } from "../../hooks/useOpenCase";
import { useOrganisation } from "../../hooks/useOrganisation";
import DetailRow from "../common/DetailRow";

const ServiceRow = ({ caseSummary }) => {
  const openCase = useOpenCase();
  const { timeZone } = useOrganisation();
  const { id, serviceAt, serviceLocation } = caseSummary;
  return (
    <DetailRow
      icon="candle"
      label={joinDetails(["Service", serviceLocation])}
      value={serviceAt && formatShortZonedDateTime(serviceAt, timeZone)}
      blankText="Not scheduled"
      onPress={() => openCase(id, "service")}
    />
  );
};

export default ServiceRow;
