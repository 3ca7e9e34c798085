import { useState } from "react";
import { StyleSheet } from "react-native";

import { UNKNOWN } from "../../../../domain/options";
import { spacing } from "../../../constants/theme";
import ActionButton from "../../common/ActionButton";
import PlainInput from "./PlainInput";

/** Masks the stored value until the input is tapped. */
const SensitiveInput = (props) => {
  const { form, field, value, isEdited, onChange, onBlur } = props;
  const [isFocused, setIsFocused] = useState(false);
  const maskedValue = form.record.formatValue(
    field.name,
    form.storedValues[field.name],
    form.context,
  );

  const handleBlur = () => {
    setIsFocused(false);
    onBlur();
  };

  return (
    <>
      <PlainInput
        {...props}
        value={isFocused || isEdited ? value : (maskedValue ?? "")}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
      />
      {/* The number pad cannot type the word. */}
      {field.allowsUnknown && value === "" && (
        <ActionButton
          variant="text"
          isCompact
          label={`${field.label} is not known`}
          onPress={() => onChange(UNKNOWN)}
          style={styles.action}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  action: { alignSelf: "flex-end", marginBottom: -spacing.md, marginRight: -spacing.sm },
});

export default SensitiveInput;
