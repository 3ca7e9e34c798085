import TextField from "../../common/TextField";
import { getTextFieldProps } from "./getTextFieldProps";
import { KEYBOARD_PROPS } from "./keyboardProps";

// No `maxLength`: it would silently cut pasted text. Validation reports the count instead.
const PlainInput = (props) => {
  const { field, onFocus, trailingAction } = props;
  const canTypeUnknown = field.allowsUnknown && !field.isSensitive;

  return (
    <TextField
      {...getTextFieldProps(props)}
      {...KEYBOARD_PROPS[field.input]}
      placeholder={canTypeUnknown ? "Or type Unknown" : undefined}
      onFocus={onFocus}
      trailingAction={trailingAction}
    />
  );
};

export default PlainInput;
