import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { getNoteText } from "../../../domain/note";
import { spacing } from "../../constants/theme";
import ActionButton from "../common/ActionButton";
import MentionText from "../mentions/MentionText";

const COLLAPSED_LINE_COUNT = 8;
const LONG_NOTE_LENGTH = 600;

const isLongText = (text) =>
  text.length > LONG_NOTE_LENGTH || text.split("\n").length > COLLAPSED_LINE_COUNT;

const NoteBody = ({ note }) => {
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = isLongText(note.body);

  return (
    <View>
      <MentionText
        selectable={!isLong || isExpanded}
        value={getNoteText(note)}
        numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      />
      {isLong && (
        <ActionButton
          variant="text"
          isCompact
          label={isExpanded ? "Show less" : "Show the whole note"}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  toggle: { alignSelf: "flex-start", marginLeft: -spacing.md, marginBottom: -spacing.md },
});

export default NoteBody;
