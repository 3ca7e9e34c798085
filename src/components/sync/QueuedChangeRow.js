import { StyleSheet, View } from "react-native";

import { joinDetails } from "../../../domain/joinDetails";
import { describeMutation } from "../../../domain/mutations/describeMutation";
import { getHandler } from "../../../domain/mutations/registry";
import { useChangeContext, useChangeSubject } from "../../hooks/useChangeContext";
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

// Tells two edits of one record apart.
const formatEditedFields = (mutation, context) =>
  getHandler(mutation).isCreation
    ? ""
    : describeMutation(mutation, context)
        .flatMap(({ label }) => label ?? [])
        .join(", ");

const QueuedChangeRow = ({ entry, isFirst, isLast, onPress }) => {
  const { mutation } = entry;
  const formatTime = useTimeFormatter();
  const subject = useChangeSubject(mutation);
  const { icon, color, note } = getAppearance(entry);
  const fieldLabels = formatEditedFields(mutation, useChangeContext(mutation));
  const time = formatTime(mutation.createdAt + mutation.clockOffsetMs);

  return (
    <GroupedRow isFirst={isFirst} isLast={isLast} onPress={onPress}>
      <Icon name={icon} color={color} />
      <View style={styles.text}>
        <AppText variant="rowTitle">{entry.title}</AppText>
        {Boolean(fieldLabels) && (
          <AppText variant="caption" weight="medium" numberOfLines={2}>
            {fieldLabels}
          </AppText>
        )}
        <AppText variant="caption" color="textSecondary">
          {joinDetails([subject, time])}
        </AppText>
        {note && (
          <AppText variant="caption" weight="medium" color={color}>
            {note}
          </AppText>
        )}
      </View>
      <Icon name="chevron-right" size={20} />
    </GroupedRow>
  );
};

const styles = StyleSheet.create({ text: { flex: 1 } });

export default QueuedChangeRow;
