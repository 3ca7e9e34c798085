import { StyleSheet, View } from "react-native";

import { joinDetails } from "../../../domain/joinDetails";
import { getMemberName } from "../../../domain/memberName";
import { spacing } from "../../constants/theme";
import ActionButton from "../common/ActionButton";
import AppText from "../common/AppText";
import Avatar from "../common/Avatar";
import Card from "../common/Card";
import Icon from "../common/Icon";
import IconAction from "../common/IconAction";
import Pill from "../common/Pill";
import NoteBody from "./NoteBody";

const NoteMarks = ({ note, members }) => {
  const taggedIds = note.taggedIds ?? [];
  if (!note.isSharedWithFamily && taggedIds.length === 0) return null;
  return (
    <View style={styles.marks}>
      {note.isSharedWithFamily && (
        <Pill tone="warning" icon="account-heart-outline" label="Shared with family" />
      )}
      {taggedIds.map((userId) => (
        <Pill
          key={userId}
          tone="primary"
          icon="account-arrow-right-outline"
          label={`Tagged ${getMemberName(members, userId)}`}
        />
      ))}
    </View>
  );
};

const RefusalRow = ({ note, onReview }) => (
  <View style={styles.refusal}>
    <Icon name="alert-circle-outline" size={18} color="error" />
    <AppText variant="label" color="error" style={styles.text}>
      {note.syncState === "failed" ? "Not sent" : "Your change was not sent"}
    </AppText>
    <ActionButton
      variant="text"
      isCompact
      label="Review"
      onPress={onReview}
      style={styles.review}
    />
  </View>
);

/** `onOpenActions` is given for a note that the user may change, `onReview` for a refused one. */
const NoteCard = ({ note, members, formatTime, onOpenActions, onReview }) => {
  const authorName = getMemberName(members, note.authorId);
  const time = formatTime(note.createdAt);
  const details = [
    time,
    note.editedAt && "edited",
    note.syncState === "waiting" && !onReview && "Waiting to sync",
  ];

  return (
    <Card>
      <View style={styles.header}>
        <Avatar name={authorName} size={36} />
        <View style={styles.text}>
          <AppText weight="semibold">{authorName}</AppText>
          <AppText variant="caption" color="textSecondary">
            {joinDetails(details)}
          </AppText>
        </View>
        {onOpenActions && (
          <IconAction
            icon="dots-horizontal"
            label={`Options for your note of ${time}`}
            onPress={onOpenActions}
            style={styles.actions}
          />
        )}
      </View>
      <NoteMarks note={note} members={members} />
      <NoteBody note={note} />
      {onReview && <RefusalRow note={note} onReview={onReview} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
  refusal: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  review: { margin: -spacing.md, marginLeft: 0 },
  actions: { marginRight: -spacing.sm, marginVertical: -spacing.xs },
  marks: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});

export default NoteCard;
