import { StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

import { createMentionText } from "../../../domain/mentions";
import { useRecordFormValue } from "../../hooks/useRecordFormValue";
import StickyFooter from "../common/StickyFooter";
import TextField from "../common/TextField";
import MentionInput from "./MentionInput";

/** A record form's input for the fields of `createMentionFields`. The picker covers Save. */
const MentionField = ({ form, label, value, error, onChange, inputRef }) => {
  const storedMentions = useRecordFormValue(form, "mentions");

  const changeValue = ({ text, mentions }) => {
    form.setValue("mentions", mentions);
    onChange(text);
  };

  return (
    <MentionInput
      value={createMentionText(value, storedMentions)}
      onChange={changeValue}
      onPick={() => inputRef.current.focus()}
    >
      {({ inputProps, picker, summary }) => (
        <>
          <TextField
            multiline
            label={label}
            hint={summary ?? "Type @ to mention a coworker."}
            error={error}
            inputStyle={styles.input}
            ref={inputRef}
            {...inputProps}
          />
          {picker && (
            <Portal>
              <View style={styles.footer}>
                <StickyFooter>{picker}</StickyFooter>
              </View>
            </Portal>
          )}
        </>
      )}
    </MentionInput>
  );
};

const styles = StyleSheet.create({
  input: { minHeight: 148 },
  footer: { position: "absolute", left: 0, right: 0, bottom: 0, pointerEvents: "box-none" },
});

export default MentionField;
