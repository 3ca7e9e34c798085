import { StyleSheet, View } from "react-native";

import { getCareAlerts } from "../../../domain/intake";
import { getTaskProgress } from "../../../domain/task";
import { spacing } from "../../constants/theme";
import { useOrganisation } from "../../hooks/useOrganisation";
import AppText from "../common/AppText";
import GroupedRow from "../common/GroupedRow";
import Icon from "../common/Icon";
import Pill from "../common/Pill";
import ProgressMeter from "../common/ProgressMeter";
import RowDivider from "../common/RowDivider";
import { formatTaskProgress, getCaseFacts } from "./caseFacts";
import CaseIdentity from "./CaseIdentity";
import { joinLabels } from "./caseLabels";
import { useCaseIdentity } from "./useCaseIdentity";

const CaseCard = ({ caseRow, detail, isLast, ...rowProps }) => {
  const facts = getCaseFacts(caseRow, useOrganisation());
  const alerts = getCareAlerts(caseRow);
  const progress = getTaskProgress(caseRow);
  const progressText = formatTaskProgress(progress);
  const { identityProps, label: identityLabel } = useCaseIdentity({ caseRow, detail });
  const label = joinLabels([
    identityLabel,
    ...facts.map(({ text }) => text),
    ...alerts.map(({ title }) => title),
    progressText,
  ]);

  return (
    <View style={!isLast && styles.spaced}>
      <GroupedRow {...rowProps} isFirst isLast label={label}>
        <View style={styles.content}>
          <CaseIdentity {...identityProps} />
          <RowDivider style={styles.divider} />
          {facts.map(({ icon, text }) => (
            <View key={icon} style={styles.line}>
              <Icon name={icon} size={18} />
              <AppText variant="label" weight="regular" style={styles.fill}>
                {text}
              </AppText>
            </View>
          ))}
          {alerts.length > 0 && (
            <View style={styles.alerts}>
              {alerts.map(({ id, icon, tone, title }) => (
                <Pill key={id} icon={icon} tone={tone} label={title} />
              ))}
            </View>
          )}
          {progressText && (
            <View style={styles.line}>
              <ProgressMeter
                value={progress.doneCount}
                total={progress.totalCount}
                label="Tasks done"
                style={styles.fill}
              />
              <AppText variant="caption" color="textSecondary">
                {progressText}
              </AppText>
            </View>
          )}
        </View>
      </GroupedRow>
    </View>
  );
};

const styles = StyleSheet.create({
  spaced: { paddingBottom: spacing.md },
  content: { flex: 1, gap: 10 },
  divider: { marginHorizontal: 0 },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  fill: { flex: 1 },
  alerts: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
});

export default CaseCard;
