import { useState } from "react";

import {
  applyTextChange,
  findMentionQuery,
  insertMention,
  matchMembers,
  MAX_MENTION_COUNT,
  MENTION_LIMIT_ERROR,
} from "../../../domain/mentions";
import { useCoworkers } from "../../hooks/useCoworkers";
import StaffPicker from "./StaffPicker";

const describeMentions = (mentions) => {
  if (mentions.length === 0) return null;
  if (mentions.length >= MAX_MENTION_COUNT) return MENTION_LIMIT_ERROR;
  const namesById = new Map(mentions.map(({ userId, name }) => [userId, name]));
  return `Mentions ${[...namesById.values()].join(", ")}`;
};

/**
 * Edits `value`, a `{ text, mentions }`. `children({ inputProps, picker, summary })` lays it out:
 * `inputProps` go to a text input, `picker` is the staff picker while "@" is being completed, and
 * `summary` names who is mentioned. `onPick` returns the focus to the input.
 */
const MentionInput = ({ value, onChange, onPick, children }) => {
  const coworkers = useCoworkers();
  const [cursorIndex, setCursorIndex] = useState(0);
  // Set only after a pick: a selection that is always controlled fights the keyboard.
  const [forcedSelection, setForcedSelection] = useState(undefined);
  const [dismissedStart, setDismissedStart] = useState(null);

  const query = findMentionQuery(value, cursorIndex);
  const isCompleting =
    query !== null && query.start !== dismissedStart && value.mentions.length < MAX_MENTION_COUNT;
  const matchingMembers = isCompleting ? matchMembers(coworkers, query.text) : [];

  const moveCursor = (index) => {
    setCursorIndex(index);
    setForcedSelection(undefined);
  };

  const changeText = (text) => {
    const change = applyTextChange(value, text, cursorIndex);
    if (!findMentionQuery(change.value, change.cursorIndex)) setDismissedStart(null);
    moveCursor(change.cursorIndex);
    onChange(change.value);
  };

  const pickMember = (member) => {
    const change = insertMention(value, query, member);
    setCursorIndex(change.cursorIndex);
    setForcedSelection({ start: change.cursorIndex, end: change.cursorIndex });
    onChange(change.value);
    onPick();
  };

  return children({
    inputProps: {
      value: value.text,
      selection: forcedSelection,
      onChangeText: changeText,
      onSelectionChange: ({ nativeEvent }) => moveCursor(nativeEvent.selection.start),
    },
    picker: matchingMembers.length > 0 && (
      <StaffPicker
        members={matchingMembers}
        onPick={pickMember}
        onClose={() => setDismissedStart(query.start)}
      />
    ),
    summary: describeMentions(value.mentions),
  });
};

export default MentionInput;
