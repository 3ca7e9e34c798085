import { useRef } from "react";
import { StyleSheet, View } from "react-native";

import { ADDRESS_PARTS, getAddressLabels } from "../../../../domain/address";
import { MAX_TEXT_LENGTH } from "../../../../domain/limits";
import { spacing } from "../../../constants/theme";
import AppText from "../../common/AppText";
import TextField from "../../common/TextField";
import FieldRow from "../FieldRow";
import { KEYBOARD_PROPS, NEXT_KEY_PROPS } from "./keyboardProps";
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
  const cityRef = useRef(null);
  const regionRef = useRef(null);
  const postalCodeRef = useRef(null);
  const countryRef = useRef(null);
  const partLabels = getAddressLabels(form.context.country);

  const getPartProps = (part) => ({
    label: partLabels[part],
    "aria-label": `${label}: ${partLabels[part]}`,
    value: value[part],
    error: part === getInvalidPart(value) ? error : undefined,
    onChangeText: (text) => onChange({ ...value, [part]: text }),
    onBlur,
    ...(part === "postalCode" ? KEYBOARD_PROPS.postalCode : KEYBOARD_PROPS.place),
    ...(part === "country" ? returnKeyProps : NEXT_KEY_PROPS),
  });

  return (
    <View style={styles.parts}>
      <View style={styles.header}>
        <AppText role="heading" variant="label" style={styles.title}>
          {label}
        </AppText>
        <SameAsAction form={form} field={field} addresses={addresses} style={styles.action} />
      </View>
      <TextField
        ref={inputRef}
        {...getPartProps("street")}
        onSubmitEditing={() => cityRef.current.focus()}
      />
      <FieldRow>
        <TextField
          ref={cityRef}
          {...getPartProps("city")}
          onSubmitEditing={() => regionRef.current.focus()}
        />
        <TextField
          ref={regionRef}
          {...getPartProps("region")}
          onSubmitEditing={() => postalCodeRef.current.focus()}
        />
      </FieldRow>
      <FieldRow>
        <TextField
          ref={postalCodeRef}
          {...getPartProps("postalCode")}
          onSubmitEditing={() => countryRef.current.focus()}
        />
        <TextField ref={countryRef} {...getPartProps("country")} />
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
