import { memo, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { getMemberName } from "../../../domain/memberName";
import { formatRelativeDay } from "../../../domain/relativeDay";
import { formatZonedTime, getZonedDate } from "../../../domain/zonedTime";
import { spacing } from "../../constants/theme";
import { useCaseDocumentPages } from "../../hooks/useCaseDocumentPages";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useMembers } from "../../hooks/useMembers";
import { useOrganisation } from "../../hooks/useOrganisation";
import { useBlockedChanges } from "../../hooks/useQueuedChanges";
import AppText from "../common/AppText";
import useColumnInset from "../common/useColumnInset";
import OlderPageFooter from "../lists/OlderPageFooter";
import ChangeSheet from "../sync/ChangeSheet";
import MessageBubble from "./MessageBubble";
import MessageCaption from "./MessageCaption";
import NoMessagesState from "./NoMessagesState";
import useMessageAction from "./useMessageAction";

// A new message moves the thread only for a reader who is already at its end.
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

const ThreadLabel = ({ children }) => (
  <AppText variant="caption" color="textSecondary" isCentered style={styles.label}>
    {children}
  </AppText>
);

/** Inverted: the newest message has index 0 and is drawn at the bottom. */
const MessageThread = ({ caseId, isEditable, ref }) => {
  const userId = useCurrentUser().id;
  const { timeZone } = useOrganisation();
  const members = useMembers();
  const currentTime = useCurrentTime();
  const blockedEntries = useBlockedChanges();
  const paddingHorizontal = useColumnInset();
  const [reviewedMutationId, setReviewedMutationId] = useState(null);
  const getAction = useMessageAction({
    caseId,
    isEditable,
    blockedEntries,
    onReview: setReviewedMutationId,
  });
  const { documents: messages, ...paging } = useCaseDocumentPages(caseId, "messages");

  if (!messages) return null;
  if (messages.length === 0) return <NoMessagesState isEditable={isEditable} />;

  const getSenderName = ({ direction, authorId, senderName }) => {
    if (direction === "in") return senderName ?? "Family";
    return authorId === userId ? "You" : getMemberName(members, authorId);
  };

  const isFirstOfDay = (message, olderMessage) =>
    !olderMessage ||
    getZonedDate(olderMessage.sentAt, timeZone) !== getZonedDate(message.sentAt, timeZone);

  const renderMessage = ({ item: message, index }) => (
    <View>
      {isFirstOfDay(message, messages[index + 1]) && (
        <ThreadLabel>{formatRelativeDay(message.sentAt, currentTime, timeZone)}</ThreadLabel>
      )}
      <MessageBubble message={message}>
        <MessageCaption
          message={message}
          senderName={getSenderName(message)}
          time={formatZonedTime(message.sentAt, timeZone)}
          action={getAction(message, index === 0)}
        />
      </MessageBubble>
    </View>
  );

  return (
    <>
      <FlatList
        ref={ref}
        inverted
        data={messages}
        renderItem={renderMessage}
        onEndReached={paging.onEndReached}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingHorizontal }]}
        ListFooterComponent={
          paging.hasOlderPage ? <OlderPageFooter noun="messages" {...paging} /> : null
        }
      />
      <ChangeSheet
        entries={blockedEntries}
        mutationId={reviewedMutationId}
        onClose={() => setReviewedMutationId(null)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  // Starts a short thread at the top of the screen.
  content: { flexGrow: 1, justifyContent: "flex-end", paddingVertical: spacing.xs },
  label: { paddingTop: spacing.xs, paddingBottom: spacing.md },
});

// The tab renders again as the keyboard starts to move.
export default memo(MessageThread);
