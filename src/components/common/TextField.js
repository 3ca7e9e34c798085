import { useState } from "react";
import { StyleSheet } from "react-native";
import { sizes, spacing } from "../../constants/theme";
import BaseInput from "./BaseInput";
import FieldFrame from "./FieldFrame";
import IconAction from "./IconAction";
import InputBox from "./InputBox";

/** Other props, `ref` included, go to the underlying text input. */
const TextField = ({
  label,
  hint,
  error,
  trailingAction,
  isPassword = false,
  isDisabled = false,
  multiline = false,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) => {
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  const handleFocus = (event) => {
    setIsFocused(true);
    onFocus?.(event);
  };
  const handleBlur = (event) => {
    setIsFocused(false);
    onBlur?.(event);
  };

  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <InputBox isFocused={isFocused} hasError={Boolean(error)} isDisabled={isDisabled}>
        <BaseInput
          aria-label={label}
          accessibilityHint={error || hint}
          readOnly={isDisabled}
          multiline={multiline}
          secureTextEntry={isPassword && !isRevealed}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, multiline && styles.multiline, inputStyle]}
          {...inputProps}
        />
        {isPassword && (
          <IconAction
            icon={isRevealed ? "eye-off-outline" : "eye-outline"}
            label={isRevealed ? "Hide password" : "Show password"}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailingAction && <IconAction {...trailingAction} />}
      </InputBox>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  multiline: { minHeight: 104, maxHeight: 220, paddingTop: spacing.md, textAlignVertical: "top" },
});

export default TextField;
