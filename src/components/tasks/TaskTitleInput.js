import { StyleSheet } from "react-native";

import TextField from "../common/TextField";

/** Wraps, so that a long title can be read whole. Return closes the keyboard. */
const TaskTitleInput = ({ inputRef, label, value, error, onChange, onBlur }) => (
  <TextField
    ref={inputRef}
    label={label}
    value={value}
    error={error}
    placeholder="What needs to be done"
    multiline
    returnKeyType="done"
    submitBehavior="blurAndSubmit"
    onChangeText={onChange}
    onBlur={onBlur}
    inputStyle={styles.input}
  />
);

const styles = StyleSheet.create({ input: { minHeight: 68 } });

export default TaskTitleInput;
