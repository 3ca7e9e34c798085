import { StyleSheet, useWindowDimensions } from "react-native";
import { MAX_FONT_SCALE, sizes, spacing, typography } from "../../constants/theme";
import BaseInput from "./BaseInput";

const ComposerInput = ({ value, placeholder, style, ...inputProps }) => {
  const { fontScale } = useWindowDimensions();
  // A multiline input can keep its grown height after its value is cleared from code.
  const emptyHeight =
    2 * spacing.md + typography.body.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);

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
