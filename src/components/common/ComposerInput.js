import { StyleSheet } from "react-native";
import { sizes, spacing, typography } from "../../constants/theme";
import BaseInput from "./BaseInput";
import useFontScale from "./useFontScale";

const ComposerInput = ({ value, placeholder, style, ...inputProps }) => {
  const fontScale = useFontScale();
  // A multiline input can keep its grown height after its value is cleared from code.
  const emptyHeight = 2 * spacing.md + typography.body.lineHeight * fontScale;

  return (
    <BaseInput
      multiline
      aria-label={placeholder}
      value={value}
      placeholder={placeholder}
      style={[styles.input, value === "" && { height: emptyHeight }, style]}
      {...inputProps}
    />
  );
};

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.touchTarget,
    maxHeight: 132,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    fontSize: typography.body.fontSize,
  },
});

export default ComposerInput;
