import { getCareAlerts } from "../../../domain/intake";
import AlertBanner from "../common/AlertBanner";

const CareAlertBanners = ({ caseSummary }) =>
  getCareAlerts(caseSummary).map(({ id, icon, tone, title, detail }) => (
    <AlertBanner key={id} icon={icon} tone={tone} title={title} message={detail} />
  ));

export default CareAlertBanners;
