import { useState } from "react";
import { FlatList, StyleSheet } from "react-native";

import { spacing } from "../../constants/theme";
import { useCaseDocumentPages } from "../../hooks/useCaseDocumentPages";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useMarkNotesRead } from "../../hooks/useMarkNotesRead";
import { useMembers } from "../../hooks/useMembers";
import { useBlockedChanges } from "../../hooks/useQueuedChanges";
import { useTimeFormatter } from "../../hooks/useTimeFormatter";
import EmptyState from "../common/EmptyState";
import useListContentStyle from "../common/useListContentStyle";
import OlderPageFooter from "../lists/OlderPageFooter";
import ChangeSheet from "../sync/ChangeSheet";
import NoteActionsSheet from "./NoteActionsSheet";
import NoteCard from "./NoteCard";

const NoNotesState = ({ isEditable }) => (
  <EmptyState
    icon="note-text-outline"
    tone={isEditable ? "primary" : "neutral"}
    title={isEditable ? "No notes yet" : "No notes"}
    message={
      isEditable
        ? "Notes are for the team, unless you share one with the family. Type @ to mention a coworker."
        : "Nobody left a note on this case."
    }
  />
);

const NoteList = ({ caseId, isEditable, ref }) => {
  const userId = useCurrentUser().id;
  const members = useMembers();
  const formatTime = useTimeFormatter();
  const contentStyle = useListContentStyle();
  const blockedEntries = useBlockedChanges();
  const { documents: notes, ...paging } = useCaseDocumentPages(caseId, "notes");
  // The id outlasts `isOpen`, so that the sheet keeps its note while it closes.
  const [menu, setMenu] = useState({ noteId: null, isOpen: false });
  const [reviewedMutationId, setReviewedMutationId] = useState(null);
  useMarkNotesRead(caseId);
  // A list without data reports its end, which would fetch an older page.
  if (!notes) return null;

  const renderNote = ({ item: note }) => {
    const blockedEntry = blockedEntries.find(({ mutation }) => mutation.documentId === note.id);
    const canChange = isEditable && note.authorId === userId && note.syncState !== "failed";
    return (
      <NoteCard
        note={note}
        members={members}
        formatTime={formatTime}
        onOpenActions={canChange && (() => setMenu({ noteId: note.id, isOpen: true }))}
        onReview={blockedEntry && (() => setReviewedMutationId(blockedEntry.mutation.id))}
      />
    );
  };

  const menuNote = notes.find(({ id }) => id === menu.noteId);
  return (
    <>
      <FlatList
        ref={ref}
        data={notes}
        renderItem={renderNote}
        onEndReached={paging.onEndReached}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, contentStyle]}
        ListEmptyComponent={<NoNotesState isEditable={isEditable} />}
        ListFooterComponent={
          paging.hasOlderPage ? <OlderPageFooter noun="notes" {...paging} /> : null
        }
      />
      {menuNote && (
        <NoteActionsSheet
          note={menuNote}
          isOpen={menu.isOpen}
          onClose={() => setMenu({ ...menu, isOpen: false })}
        />
      )}
      <ChangeSheet
        entries={blockedEntries}
        mutationId={reviewedMutationId}
        onClose={() => setReviewedMutationId(null)}
      />
    </>
  );
};

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: spacing.md } });

export default NoteList;
