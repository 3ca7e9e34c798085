import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { getMemberName } from "../../../domain/memberName";
import { getHandler } from "../../../domain/mutations/registry";
import { spacing } from "../../constants/theme";
import { useTimeFormatter } from "../../hooks/useTimeFormatter";
import RadioCard from "../common/RadioCard";
import SectionLabel from "../common/SectionLabel";

/** One field that two people changed, with both values. */
const ConflictChoice = ({ mutation, conflict, context, isAuthorValueKept, onChange }) => {
  const formatTime = useTimeFormatter();
  const [isRevealed, setIsRevealed] = useState(false);
  const { record } = getHandler(mutation);
  const [name] = conflict.fields;
  const label = record.getGroupLabel(name, context);
  const isSensitive = conflict.fields.some((field) => record.getField(field).isSensitive);
  const formatValues = (values) =>
    record.formatGroup(name, values, context, { isRevealed }) ?? "Left blank";
  const revealAction = {
    label: isRevealed ? "Hide" : "Show",
    onPress: () => setIsRevealed(!isRevealed),
  };

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <SectionLabel action={isSensitive ? revealAction : undefined}>{label}</SectionLabel>
      <RadioCard
        caption={`Yours · ${formatTime(mutation.createdAt + mutation.clockOffsetMs)}`}
        label={formatValues(conflict.authorValues)}
        isSelected={isAuthorValueKept}
        onPress={() => onChange(true)}
      />
      <RadioCard
        caption={`${getMemberName(context.members, conflict.editedBy)} · ${formatTime(conflict.editedAt)}`}
        label={formatValues(conflict.serverValues)}
        isSelected={!isAuthorValueKept}
        onPress={() => onChange(false)}
      />
    </View>
  );
};

const styles = StyleSheet.create({ group: { gap: spacing.md } });

export default ConflictChoice;
