import { useNavigation } from "@react-navigation/native";

import { isCaseClosed } from "../../../domain/caseStatus";
import { getCareAlerts } from "../../../domain/intake";
import AlertBanner from "../common/AlertBanner";

const CareAlerts = ({ caseSummary }) => {
  const navigation = useNavigation();
  const getEditAction = (field, title) => ({
    label: "Edit",
    "aria-label": `Edit alert: ${title}`,
    onPress: () =>
      navigation.navigate("EditCaseRecord", {
        caseId: caseSummary.id,
        collection: "intake",
        field,
      }),
  });

  return getCareAlerts(caseSummary).map(({ id, icon, tone, title, detail }) => (
    <AlertBanner
      key={id}
      icon={icon}
      tone={tone}
      title={title}
      message={detail}
      action={isCaseClosed(caseSummary) ? undefined : getEditAction(id, title)}
    />
  ));
};

export default CareAlerts;
