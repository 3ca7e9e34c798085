import { StyleSheet, View } from "react-native";

import { useChangeSubject } from "../../hooks/useChangeContext";
import { useTimeFormatter } from "../../hooks/useTimeFormatter";
import AppText from "../common/AppText";
import GroupedRow from "../common/GroupedRow";
import Icon from "../common/Icon";

const getAppearance = ({ state, result, isHeld }) => {
  if (state === "conflict") {
    return { icon: "account-switch-outline", color: "warning", note: "Changed by someone else" };
  }
  if (state === "failed") {
    return { icon: "alert-circle-outline", color: "error", note: result.message };
  }
  return isHeld
    ? { icon: "pause-circle-outline", color: "textSecondary", note: "Waiting on an earlier change" }
    : { icon: "cloud-upload-outline", color: "textSecondary", note: null };
};

const QueuedChangeRow = ({ entry, isFirst, isLast, onPress }) => {
  const { mutation } = entry;
  const formatTime = useTimeFormatter();
  const subject = useChangeSubject(mutation);
  const { icon, color, note } = getAppearance(entry);
  const time = formatTime(mutation.createdAt + mutation.clockOffsetMs);

  return (
    <GroupedRow isFirst={isFirst} isLast={isLast} onPress={onPress}>
      <Icon name={icon} color={color} />
      <View style={styles.text}>
        <AppText variant="rowTitle">{entry.title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {[subject, time].filter(Boolean).join(" · ")}
        </AppText>
        {note && (
          <AppText variant="caption" weight="medium" color={color}>
            {note}
          </AppText>
        )}
      </View>
      {entry.state === "waiting" ? (
        <Icon name="chevron-right" size={20} />
      ) : (
        <AppText variant="label" weight="semibold" color="primary">
          Review
        </AppText>
      )}
    </GroupedRow>
  );
};

const styles = StyleSheet.create({ text: { flex: 1 } });

export default QueuedChangeRow;
