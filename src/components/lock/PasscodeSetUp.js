import { useState } from "react";
import { StyleSheet, View } from "react-native";

import {
  isValidPasscode,
  MAX_PASSCODE_LENGTH,
  MIN_PASSCODE_LENGTH,
} from "../../../domain/quickUnlock";
import { spacing } from "../../constants/theme";
import { useAdapters } from "../../hooks/useAdapters";
import { useQuickUnlock } from "../../hooks/useQuickUnlock";
import ActionButton from "../common/ActionButton";
import LockLayout from "./LockLayout";
import PasscodePad from "./PasscodePad";

/** Asks for a new passcode twice, and stores it. */
const PasscodeSetUp = ({ onSaved, onCancel }) => {
  const { haptics } = useAdapters();
  const { setPasscode } = useQuickUnlock();
  const [chosenPasscode, setChosenPasscode] = useState(null);
  const [entry, setEntry] = useState("");
  const [error, setError] = useState(null);
  const isConfirming = chosenPasscode !== null;

  const startConfirmation = () => {
    setChosenPasscode(entry);
    setEntry("");
  };

  const restart = (message) => {
    haptics.notifyError();
    setChosenPasscode(null);
    setEntry("");
    setError(message);
  };

  const confirmPasscode = (text) => {
    if (text !== chosenPasscode) restart("The passcodes did not match");
    else setPasscode(text).then(onSaved, () => restart("Could not save. Please try again."));
  };

  const changeEntry = (text) => {
    setEntry(text);
    setError(null);
    if (text.length === chosenPasscode?.length) confirmPasscode(text);
  };

  return (
    <LockLayout
      avatar={{ icon: "lock-outline" }}
      title={isConfirming ? "Confirm passcode" : "Choose a passcode"}
      message={isConfirming ? "Enter it once more" : "Enter 4 to 6 digits"}
      error={error}
      footer={
        <View style={styles.footer}>
          <ActionButton
            variant="header"
            label="Cancel"
            onPress={() => onCancel()}
            style={styles.button}
          />
          {!isConfirming && (
            <ActionButton
              variant="overlay"
              label="Continue"
              isDisabled={!isValidPasscode(entry)}
              onPress={startConfirmation}
              style={styles.button}
            />
          )}
        </View>
      }
    >
      <PasscodePad
        value={entry}
        minLength={chosenPasscode?.length ?? MIN_PASSCODE_LENGTH}
        maxLength={chosenPasscode?.length ?? MAX_PASSCODE_LENGTH}
        onChange={changeEntry}
      />
    </LockLayout>
  );
};

const styles = StyleSheet.create({
  footer: { flexDirection: "row", gap: spacing.md },
  button: { flex: 1 },
});

export default PasscodeSetUp;
