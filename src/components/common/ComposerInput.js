import { StyleSheet } from "react-native";
import { sizes, spacing, typography } from "../../constants/theme";
import BaseInput from "./BaseInput";

const ComposerInput = ({ placeholder, style, ...inputProps }) => (
  <BaseInput
    multiline
    aria-label={placeholder}
    placeholder={placeholder}
    style={[styles.input, style]}
    {...inputProps}
  />
);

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
