/** Maps the props of a record form's input to those of `TextField`. */
export const getTextFieldProps = (inputProps) => {
  const { field, inputRef, label, value, hint, error, onChange, onBlur } = inputProps;
  return {
    ref: inputRef,
    label,
    value,
    hint,
    error,
    onChangeText: onChange,
    onBlur,
    ...(field.input !== "multiline" && inputProps.returnKeyProps),
  };
};
