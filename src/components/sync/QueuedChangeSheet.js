import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { describeMutation } from "../../../domain/mutations/describeMutation";
import { getHandler } from "../../../domain/mutations/registry";
import { spacing } from "../../constants/theme";
import { useAdapters } from "../../hooks/useAdapters";
import { useChangeContext, useChangeSubject } from "../../hooks/useChangeContext";
import { useSaveAction } from "../../hooks/useSaveAction";
import { useSession } from "../../hooks/useSession";
import { discardChange, retryChange } from "../../services/queuedChanges";
import ActionButton from "../common/ActionButton";
import AlertBanner from "../common/AlertBanner";
import BottomSheet from "../common/BottomSheet";
import ConfirmSheet from "../common/ConfirmSheet";
import { showToast } from "../common/showToast";
import ChangeValues from "./ChangeValues";

const StateBanner = ({ entry }) => {
  if (entry.state === "failed") {
    return <AlertBanner title="Not accepted" message={entry.result.message} />;
  }
  const message = entry.isHeld
    ? "It will be sent after an earlier change that needs your attention."
    : "It will be sent as soon as there is a connection.";
  return (
    <AlertBanner
      tone="neutral"
      icon="cellphone-check"
      title="Safe on this phone"
      message={message}
    />
  );
};

const toPlainText = (changes) =>
  changes.map(({ label, text }) => [label, text].filter(Boolean).join(": ")).join("\n");

/** A waiting or failed change: what was entered, and what can be done with it. */
const QueuedChangeSheet = ({ entry, isOpen, onClose }) => {
  const { mutation } = entry;
  const navigation = useNavigation();
  const { sync } = useSession();
  const { clipboard } = useAdapters();
  const runSave = useSaveAction();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const changes = describeMutation(mutation, useChangeContext(mutation));
  const subject = useChangeSubject(mutation);

  const runAndClose = async (action) => {
    if (await runSave((session) => action(session, entry))) onClose();
  };
  const openCorrection = () => {
    onClose();
    navigation.navigate("CorrectChange", { mutationId: mutation.id });
  };
  const copyText = async () => {
    await clipboard.copyText(toPlainText(changes));
    showToast({ tone: "success", title: "Copied" });
  };

  const isCorrectable = entry.result?.reason === "invalid-fields" && getHandler(mutation).record;
  const failedFooter = (
    <>
      {isCorrectable ? (
        <ActionButton label="Correct and send" onPress={openCorrection} />
      ) : (
        <ActionButton label="Retry" onPress={() => runAndClose(retryChange)} />
      )}
      <View style={styles.actions}>
        {changes.length > 0 && (
          <ActionButton
            variant="tonal"
            label="Copy text"
            onPress={copyText}
            style={styles.action}
          />
        )}
        <ActionButton
          variant="outlined"
          color="error"
          label="Discard"
          onPress={() => setIsConfirmingDiscard(true)}
          style={styles.action}
        />
      </View>
    </>
  );
  const waitingFooter = !entry.isHeld && <ActionButton label="Send now" onPress={sync.resume} />;

  return (
    <>
      <BottomSheet
        isOpen={isOpen}
        onClose={onClose}
        title={entry.title}
        message={subject}
        footer={entry.state === "failed" ? failedFooter : waitingFooter}
      >
        <StateBanner entry={entry} />
        <ChangeValues changes={changes} />
      </BottomSheet>
      <ConfirmSheet
        isOpen={isConfirmingDiscard}
        onClose={() => setIsConfirmingDiscard(false)}
        title="Discard this change?"
        message="It is only on this phone, and cannot be brought back."
        confirmLabel="Discard change"
        isDestructive
        onConfirm={() => runAndClose(discardChange)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1, flexBasis: 120 },
});

export default QueuedChangeSheet;
