import { StyleSheet, TextInput } from "react-native";
import { useTheme } from "react-native-paper";
import { inputTypography, MAX_FONT_SCALE } from "../../constants/theme";

/** An unframed text input in the theme's font and colours. */
const BaseInput = ({ style, ...inputProps }) => {
  const { colors, dark } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      keyboardAppearance={dark ? "dark" : "light"}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, { color: colors.text }, style]}
      {...inputProps}
    />
  );
};

const styles = StyleSheet.create({
  // The enclosing frame draws the focus state.
  input: { ...inputTypography, minWidth: 0, outlineStyle: "solid", outlineWidth: 0 },
});

export default BaseInput;
