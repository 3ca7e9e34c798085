import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { radius, sizes } from "../../constants/theme";

/** The border of an input, in its resting, focused, invalid or disabled state. */
const InputBox = ({ isFocused = false, hasError = false, isDisabled = false, children }) => {
  const { colors } = useTheme();
  const isEmphasized = isFocused || hasError;
  const emphasisColor = hasError ? colors.error : colors.primary;

  return (
    <View
      style={[
        styles.box,
        { borderColor: colors.outline, backgroundColor: colors.surface },
        isEmphasized && [styles.emphasized, { borderColor: emphasisColor }],
        isDisabled && { borderColor: colors.divider, backgroundColor: colors.background },
      ]}
    >
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  // Border and padding add up to 2 in both states, so that focus moves nothing.
  box: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    padding: 1,
    borderWidth: 1,
    borderRadius: radius.input,
  },
  emphasized: { padding: 0, borderWidth: 2 },
});

export default InputBox;
