import { useState } from "react";
import { Keyboard } from "react-native";

import { parseTagCode } from "../../../domain/custody/records";
import ActionButton from "../common/ActionButton";
import TextField from "../common/TextField";

export const CODE_INPUT_PROPS = {
  autoCapitalize: "characters",
  autoComplete: "off",
  autoCorrect: false,
};

/** A field and its button. `onSubmit` gets the canonical code. */
const CodeEntry = ({ autoFocus, onSubmit }) => {
  const [text, setText] = useState("");
  const [error, setError] = useState(null);

  const changeText = (nextText) => {
    setText(nextText);
    setError(null);
  };

  const submitCode = () => {
    const result = parseTagCode(text);
    if (!result.success) {
      setError(result.error);
      return;
    }
    Keyboard.dismiss();
    setText("");
    onSubmit(result.data);
  };

  return (
    <>
      <TextField
        label="Tag code"
        value={text}
        error={error}
        autoFocus={autoFocus}
        returnKeyType="search"
        onChangeText={changeText}
        onSubmitEditing={submitCode}
        {...CODE_INPUT_PROPS}
      />
      <ActionButton label="Find tag" onPress={submitCode} />
    </>
  );
};

export default CodeEntry;
