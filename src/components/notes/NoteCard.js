import { StyleSheet, View } from "react-native";

import { getMemberName } from "../../../domain/memberName";
import { spacing } from "../../constants/theme";
import AlertBanner from "../common/AlertBanner";
import AppText from "../common/AppText";
import Avatar from "../common/Avatar";
import Card from "../common/Card";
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

/** `onOpenActions` is given for a note that the user may change, `onReview` for a refused one. */
const NoteCard = ({ note, members, formatTime, onOpenActions, onReview }) => {
  const authorName = getMemberName(members, note.authorId);
  const time = formatTime(note.createdAt);
  const details = [
    time,
    note.editedAt && "edited",
    note.syncState === "waiting" && "Waiting to sync",
  ];

  return (
    <Card>
      <View style={styles.header}>
        <Avatar name={authorName} size={36} />
        <View style={styles.author}>
          <AppText weight="semibold">{authorName}</AppText>
          <AppText variant="caption" color="textSecondary">
            {details.filter(Boolean).join(" · ")}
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
      <NoteBody note={note} />
      <NoteMarks note={note} members={members} />
      {onReview && (
        <AlertBanner
          message={note.syncState === "failed" ? "Not sent" : "Your change was not sent"}
          action={{ label: "Review", onPress: onReview }}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  author: { flex: 1 },
  actions: { marginRight: -spacing.sm, marginVertical: -spacing.xs },
  marks: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});

export default NoteCard;
