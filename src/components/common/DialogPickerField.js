import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import { Picker } from "@react-native-picker/picker";
import { inputTypography, sizes, spacing } from "../../constants/theme";
import { useIsLocked } from "../../hooks/useIsLocked";
import FieldFrame from "./FieldFrame";
import InputBox from "./InputBox";

const DialogPickerField = ({
  label,
  options,
  value,
  onChange,
  placeholder = "Choose",
  hint,
  error,
  isDisabled = false,
  style,
}) => {
  const { colors } = useTheme();
  const isLocked = useIsLocked();
  const hasSelection = options.some((option) => option.value === value);

  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <InputBox hasError={Boolean(error)} isDisabled={isDisabled}>
        {/* Remounting closes Android's dialog, which the lock screen cannot cover. */}
        <Picker
          key={String(isLocked)}
          accessibilityLabel={label}
          prompt={label}
          enabled={!isDisabled}
          selectedValue={hasSelection ? value : ""}
          onValueChange={(selectedValue) => onChange(selectedValue)}
          dropdownIconColor={colors.textSecondary}
          style={[styles.picker, { color: hasSelection ? colors.text : colors.textSecondary }]}
        >
          {!hasSelection && <Picker.Item label={placeholder} value="" enabled={false} />}
          {options.map((option) => (
            <Picker.Item key={option.value} label={option.label} value={option.value} />
          ))}
        </Picker>
      </InputBox>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  picker: {
    ...inputTypography,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    marginHorizontal: spacing.xs,
    borderWidth: 0,
    backgroundColor: "transparent",
  },
});

export default DialogPickerField;
