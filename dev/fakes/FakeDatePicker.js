import { useState } from "react";
import { isMatch } from "date-fns";
import { Modal, StyleSheet, TextInput, View } from "react-native";
import { Button, Text, useTheme } from "react-native-paper";

const MODES = {
  date: { label: "Picker date", pattern: "yyyy-MM-dd" },
  time: { label: "Picker time", pattern: "HH:mm" },
};

const PickerDialog = ({ mode, title, value, maximumValue, onConfirm, onCancel }) => {
  const { colors } = useTheme();
  const [text, setText] = useState(value ?? "");
  const { label, pattern } = MODES[mode];
  const isWellFormed = text.length === pattern.length && isMatch(text, pattern);
  const isSelectable = isWellFormed && (!maximumValue || text <= maximumValue);

  return (
    <Modal transparent onRequestClose={onCancel}>
      <View style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
        <View style={[styles.dialog, { backgroundColor: colors.surface }]}>
          <Text variant="titleMedium">{title}</Text>
          <TextInput
            autoFocus
            style={[styles.input, { color: colors.onSurface, borderColor: colors.outline }]}
            aria-label={label}
            placeholder={pattern.toUpperCase()}
            value={text}
            onChangeText={setText}
          />
          <View style={styles.actions}>
            <Button onPress={onCancel}>Cancel</Button>
            <Button disabled={!isSelectable} onPress={() => onConfirm(text)}>
              Confirm
            </Button>
          </View>
        </View>
      </View>
    </Modal>
  );
};

/** Replaces the system's wheels with a text field that confirms only values the wheels offer. */
const FakeDatePicker = ({ isOpen, ...dialogProps }) =>
  isOpen ? <PickerDialog {...dialogProps} /> : null;

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: "center", justifyContent: "center", padding: 24 },
  dialog: { width: "100%", maxWidth: 360, borderRadius: 24, padding: 24, gap: 16 },
  input: { minHeight: 48, borderWidth: 1, borderRadius: 8, paddingHorizontal: 12, fontSize: 16 },
  actions: { flexDirection: "row", justifyContent: "flex-end", gap: 8 },
});

export default FakeDatePicker;
