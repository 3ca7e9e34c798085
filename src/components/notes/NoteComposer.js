import { useRef } from "react";
import { StyleSheet, View } from "react-native";

import { getLengthError, MAX_NOTE_LENGTH } from "../../../domain/limits";
import { EMPTY_MENTION_TEXT } from "../../../domain/mentions";
import { MAX_COMPACT_FONT_SCALE, spacing } from "../../constants/theme";
import { useOrganisation } from "../../hooks/useOrganisation";
import { createNote } from "../../services/notes";
import AppText from "../common/AppText";
import ChoiceChip from "../common/ChoiceChip";
import ComposerBar from "../common/ComposerBar";
import ComposerInput from "../common/ComposerInput";
import useComposer from "../composer/useComposer";
import { useIsRowStacked } from "../lists/useIsRowStacked";
import MentionInput from "../mentions/MentionInput";

const EMPTY_DRAFT = { ...EMPTY_MENTION_TEXT, isSharedWithFamily: false };

const AudienceRow = ({ isSharedWithFamily, caption, onChange }) => (
  <View style={styles.audience}>
    <ChoiceChip
      isCompact
      maxFontScale={MAX_COMPACT_FONT_SCALE}
      icon="checkbox-blank-outline"
      label="Share with family"
      isSelected={isSharedWithFamily}
      onPress={() => onChange(!isSharedWithFamily)}
    />
    <AppText
      variant="caption"
      color="textSecondary"
      numberOfLines={2}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      style={styles.caption}
    >
      {isSharedWithFamily ? "The family will see this" : (caption ?? "Team only")}
    </AppText>
  </View>
);

const NoteComposer = ({ caseId, onAdded }) => {
  const orgId = useOrganisation().id;
  const hasShortPlaceholder = useIsRowStacked();
  const inputRef = useRef(null);
  const composer = useComposer({
    draftKey: `note/${caseId}`,
    emptyValue: EMPTY_DRAFT,
    onSaved: onAdded,
  });
  const { text, mentions, isSharedWithFamily } = composer.value;
  const body = text.trimEnd();
  const lengthError = getLengthError(body, MAX_NOTE_LENGTH);

  // Emptying the box also turns sharing off, so that the next note starts as team only.
  const changeText = (value) =>
    composer.setValue(value.text === "" ? EMPTY_DRAFT : { ...value, isSharedWithFamily });

  const addNote = () =>
    composer.submitDraft((session) =>
      createNote(session, { orgId, caseId }, { body, mentions, isSharedWithFamily }),
    );

  const renderAudienceRow = (summary) =>
    text !== "" && (
      <AudienceRow
        isSharedWithFamily={isSharedWithFamily}
        caption={summary}
        onChange={(isShared) => composer.setValue({ text, mentions, isSharedWithFamily: isShared })}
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
          error={lengthError ?? composer.draftError}
          accessory={picker || renderAudienceRow(summary)}
        >
          <ComposerInput
            aria-label="New note"
            placeholder={hasShortPlaceholder ? "Add a note" : "Add a note or @mention"}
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
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    marginTop: -spacing.sm,
    marginBottom: -spacing.xs,
  },
  caption: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});

export default NoteComposer;
