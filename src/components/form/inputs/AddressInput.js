import { useRef } from "react";
import { StyleSheet, View } from "react-native";

import { ADDRESS_PARTS, getAddressLabels } from "../../../../domain/address";
import { MAX_TEXT_LENGTH } from "../../../../domain/limits";
import { spacing } from "../../../constants/theme";
import AppText from "../../common/AppText";
import TextField from "../../common/TextField";
import FieldRow from "../FieldRow";
import { getNextKeyProps, KEYBOARD_PROPS } from "./keyboardProps";
import SameAsAction from "./SameAsAction";

// An address is refused for a part that is too long, or else for its postal code.
const getInvalidPart = (address) =>
  ADDRESS_PARTS.find((part) => address[part].trim().length > MAX_TEXT_LENGTH) ?? "postalCode";

const AddressInput = ({
  form,
  field,
  inputRef,
  label,
  value,
  error,
  addresses,
  onChange,
  onBlur,
  returnKeyProps,
}) => {
  const partRefs = {
    street: inputRef,
    city: useRef(null),
    region: useRef(null),
    postalCode: useRef(null),
    country: useRef(null),
  };
  const partLabels = getAddressLabels(form.context.country);

  const renderPart = (part, partProps) => {
    const nextPart = ADDRESS_PARTS[ADDRESS_PARTS.indexOf(part) + 1];
    return (
      <TextField
        ref={partRefs[part]}
        label={partLabels[part]}
        aria-label={`${label}: ${partLabels[part]}`}
        value={value[part]}
        error={part === getInvalidPart(value) ? error : undefined}
        onChangeText={(text) => onChange({ ...value, [part]: text })}
        onBlur={onBlur}
        {...KEYBOARD_PROPS.place}
        {...(nextPart ? getNextKeyProps(() => partRefs[nextPart].current.focus()) : returnKeyProps)}
        {...partProps}
      />
    );
  };

  return (
    <View style={styles.parts}>
      <View style={styles.header}>
        <AppText role="heading" variant="label" style={styles.title}>
          {label}
        </AppText>
        <SameAsAction form={form} field={field} addresses={addresses} style={styles.action} />
      </View>
      {renderPart("street")}
      <FieldRow>
        {renderPart("city")}
        {renderPart("region")}
      </FieldRow>
      <FieldRow>
        {renderPart("postalCode", KEYBOARD_PROPS.postalCode)}
        {renderPart("country")}
      </FieldRow>
    </View>
  );
};

const styles = StyleSheet.create({
  parts: { gap: spacing.md, paddingVertical: spacing.xs },
  header: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1 },
  action: { marginVertical: -spacing.md, marginRight: -spacing.sm },
});

export default AddressInput;
