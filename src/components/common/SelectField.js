import { Keyboard, StyleSheet } from "react-native";
import { inputTypography, radius, sizes, spacing } from "../../constants/theme";
import AppText from "./AppText";
import FieldFrame from "./FieldFrame";
import Icon from "./Icon";
import IconAction from "./IconAction";
import InputBox from "./InputBox";
import Touchable from "./Touchable";

/** Looks like an input and opens a sheet or picker. `value` is the text to display. */
const SelectField = ({
  label,
  value,
  placeholder = "Choose",
  icon = "chevron-down",
  hint,
  error,
  onPress,
  onClear,
  isDisabled = false,
  style,
}) => {
  const handlePress = () => {
    Keyboard.dismiss();
    onPress();
  };

  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <InputBox hasError={Boolean(error)} isDisabled={isDisabled}>
        <Touchable
          aria-label={label}
          accessibilityValue={{ text: value || placeholder }}
          accessibilityHint={error || hint}
          isDisabled={isDisabled}
          onPress={handlePress}
          style={styles.target}
        >
          <AppText color={value ? "text" : "textSecondary"} style={styles.value}>
            {value || placeholder}
          </AppText>
          <Icon name={icon} size={20} />
        </Touchable>
        {onClear && Boolean(value) && (
          <IconAction
            icon="close"
            iconSize={20}
            label={`Clear ${label}`}
            onPress={() => onClear()}
          />
        )}
      </InputBox>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  target: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.input,
  },
  value: { flex: 1, fontSize: inputTypography.fontSize },
});

export default SelectField;
