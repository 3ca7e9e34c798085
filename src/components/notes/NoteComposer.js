import { useRef } from "react";
import { StyleSheet, View } from "react-native";

import { getLengthError, MAX_NOTE_LENGTH } from "../../../domain/limits";
import { EMPTY_MENTION_TEXT } from "../../../domain/mentions";
import { spacing } from "../../constants/theme";
import { useDraft } from "../../hooks/useDraft";
import { useOrganisation } from "../../hooks/useOrganisation";
import { useSaveAction } from "../../hooks/useSaveAction";
import { createNote } from "../../services/notes";
import AppText from "../common/AppText";
import ChoiceChip from "../common/ChoiceChip";
import ComposerBar from "../common/ComposerBar";
import ComposerInput from "../common/ComposerInput";
import MentionInput from "../mentions/MentionInput";

const EMPTY_DRAFT = { ...EMPTY_MENTION_TEXT, isSharedWithFamily: false };
const DRAFT_WARNING = "This phone could not keep a draft.";

const AudienceRow = ({ isSharedWithFamily, caption, onChange }) => (
  <View style={styles.audience}>
    <ChoiceChip
      isCompact
      icon="checkbox-blank-outline"
      label="Share with family"
      isSelected={isSharedWithFamily}
      onPress={() => onChange(!isSharedWithFamily)}
    />
    <AppText variant="caption" color="textSecondary" numberOfLines={2} style={styles.caption}>
      {isSharedWithFamily ? "The family will see this" : (caption ?? "Team only")}
    </AppText>
  </View>
);

const NoteComposer = ({ caseId, onAdded }) => {
  const orgId = useOrganisation().id;
  const runSave = useSaveAction();
  const inputRef = useRef(null);
  const isSavingRef = useRef(false);
  const draft = useDraft(`note/${caseId}`, EMPTY_DRAFT);
  const { text, mentions, isSharedWithFamily } = draft.value;
  const body = text.trimEnd();
  const lengthError = getLengthError(body, MAX_NOTE_LENGTH);

  // Emptying the box also turns sharing off, so that the next note starts as team only.
  const changeText = (value) =>
    draft.setValue(value.text === "" ? EMPTY_DRAFT : { ...value, isSharedWithFamily });

  const addNote = async () => {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    const fields = { body, mentions, isSharedWithFamily };
    if (await runSave((session) => createNote(session, { orgId, caseId }, fields))) {
      await draft.clearDraft();
      onAdded();
    }
    isSavingRef.current = false;
  };

  const renderAudienceRow = (summary) =>
    text !== "" && (
      <AudienceRow
        isSharedWithFamily={isSharedWithFamily}
        caption={summary}
        onChange={(isShared) => draft.setValue({ text, mentions, isSharedWithFamily: isShared })}
      />
    );

  return (
    <MentionInput
      value={{ text, mentions }}
      onChange={changeText}
      onPick={() => inputRef.current.focus()}
    >
      {({ inputProps, picker, summary }) => (
        <ComposerBar
          sendLabel="Add note"
          isSendDisabled={body === "" || Boolean(lengthError)}
          onSend={addNote}
          error={lengthError ?? (draft.hasFailed ? DRAFT_WARNING : null)}
          accessory={picker || renderAudienceRow(summary)}
        >
          <ComposerInput
            aria-label="New note"
            placeholder="Add a note or @mention"
            ref={inputRef}
            {...inputProps}
          />
        </ComposerBar>
      )}
    </MentionInput>
  );
};

const styles = StyleSheet.create({
  audience: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginTop: -spacing.sm,
    marginBottom: -spacing.xs,
  },
  caption: { flex: 1 },
});

export default NoteComposer;
