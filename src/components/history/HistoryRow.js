import { StyleSheet, View } from "react-native";

import { joinDetails } from "../../../domain/joinDetails";
import { getMemberName } from "../../../domain/memberName";
import { describeAuditEvent } from "../../../domain/mutations/describeAuditEvent";
import { formatZonedTime } from "../../../domain/zonedTime";
import { spacing } from "../../constants/theme";
import { useIsNarrow } from "../cases/useIsNarrow";
import AppText from "../common/AppText";
import Avatar from "../common/Avatar";
import GroupedRow from "../common/GroupedRow";
import FieldChange from "./FieldChange";

const HistoryRow = ({ event, context, isFirst, isLast }) => {
  const { title, changes } = describeAuditEvent(event, context);
  const authorName = getMemberName(context.members, event.authorId);
  const time = formatZonedTime(event.createdAt, context.organisation.timeZone);
  const isNarrow = useIsNarrow();
  const isSubjectListed = changes.some(({ to }) => to === event.subject);

  return (
    <GroupedRow isFirst={isFirst} isLast={isLast} style={styles.row}>
      {!isNarrow && <Avatar name={authorName} size={36} />}
      <View accessible style={styles.text}>
        <View>
          <AppText weight="semibold">
            {joinDetails([title, !isSubjectListed && event.subject])}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {joinDetails([authorName, time])}
          </AppText>
        </View>
        {changes.map((change) => (
          <FieldChange key={change.name} change={change} />
        ))}
      </View>
    </GroupedRow>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: "flex-start" },
  text: { flex: 1, gap: spacing.xs },
});

export default HistoryRow;
