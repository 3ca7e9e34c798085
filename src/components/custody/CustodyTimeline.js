import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { canVoidEvent } from "../../../domain/custody/rules";
import { buildTimeline } from "../../../domain/custody/timeline";
import { joinDetails } from "../../../domain/joinDetails";
import { getMemberName } from "../../../domain/memberName";
import { spacing } from "../../constants/theme";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useMembers } from "../../hooks/useMembers";
import { useTimeFormatter } from "../../hooks/useTimeFormatter";
import ActionButton from "../common/ActionButton";
import AlertBanner from "../common/AlertBanner";
import BottomSheet from "../common/BottomSheet";
import Card from "../common/Card";
import TimelineRow from "./TimelineRow";

// An entry that the server refused is resolved on the Sync screen instead.
const isCorrectable = ({ event, isVoided }) =>
  event.type !== "void" && !isVoided && event.syncState !== "failed";

/** A case's `events`, newest first. Unless `isReadOnly`, a tap on an entry offers to void it. */
const CustodyTimeline = ({ events, isReadOnly }) => {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const members = useMembers();
  const formatTime = useTimeFormatter();
  const [selectedEntry, setSelectedEntry] = useState(null);
  const entries = useMemo(() => buildTimeline(events).reverse(), [events]);

  const formatByline = ({ event }) =>
    joinDetails([getMemberName(members, event.userId), formatTime(event.at)]);

  const openVoidForm = () => {
    setSelectedEntry(null);
    navigation.navigate("VoidEntry", {
      caseId: selectedEntry.event.caseId,
      eventId: selectedEntry.event.id,
    });
  };

  return (
    <>
      <Card hasRows>
        <View style={styles.rows}>
          {entries.map((entry, index) => (
            <TimelineRow
              key={entry.event.id}
              entry={entry}
              byline={formatByline(entry)}
              isFirst={index === 0}
              isLast={index === entries.length - 1}
              onPress={
                !isReadOnly && isCorrectable(entry) ? () => setSelectedEntry(entry) : undefined
              }
            />
          ))}
        </View>
      </Card>
      {selectedEntry && (
        <BottomSheet
          isOpen
          title={selectedEntry.title}
          message={formatByline(selectedEntry)}
          onClose={() => setSelectedEntry(null)}
        >
          {canVoidEvent(user, selectedEntry.event) ? (
            <ActionButton
              variant="tonal"
              icon="undo-variant"
              label="Void this entry"
              onPress={openVoidForm}
            />
          ) : (
            <AlertBanner
              tone="neutral"
              message="If this is a mistake, its author or a director can void it."
            />
          )}
        </BottomSheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({ rows: { paddingVertical: spacing.sm } });

export default CustodyTimeline;
