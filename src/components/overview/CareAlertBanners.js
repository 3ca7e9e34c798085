import { getCareAlerts } from "../../../domain/intake";
import AlertBanner from "../common/AlertBanner";

/** With `onEdit(fieldName)`, each alert has an Edit button. */
const CareAlertBanners = ({ caseSummary, onEdit }) =>
  getCareAlerts(caseSummary).map(({ id, icon, tone, title, detail }) => (
    <AlertBanner
      key={id}
      icon={icon}
      tone={tone}
      title={title}
      message={detail}
      action={
        onEdit && { label: "Edit", "aria-label": `Edit alert: ${title}`, onPress: () => onEdit(id) }
      }
    />
  ));

export default CareAlertBanners;
