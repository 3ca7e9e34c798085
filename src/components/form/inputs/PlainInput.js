import TextField from "../../common/TextField";
import { KEYBOARD_PROPS } from "./keyboardProps";

// No `maxLength`: it would silently cut pasted text. Validation reports the count instead.
const PlainInput = ({
  field,
  inputRef,
  label,
  value,
  hint,
  error,
  onChange,
  onFocus,
  onBlur,
  returnKeyProps,
  trailingAction,
}) => (
  <TextField
    ref={inputRef}
    label={label}
    value={value}
    hint={hint}
    error={error}
    placeholder={
      field.allowsUnknown && !field.isSensitive ? "Type Unknown if not known" : undefined
    }
    onChangeText={onChange}
    onFocus={onFocus}
    onBlur={onBlur}
    trailingAction={trailingAction}
    {...KEYBOARD_PROPS[field.input]}
    {...(field.input !== "multiline" && returnKeyProps)}
  />
);

export default PlainInput;
