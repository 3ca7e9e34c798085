import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import CheckRow from "../common/CheckRow";
import FieldFrame from "../common/FieldFrame";

/** A record form's input for a select field, with a full-width target for each option. */
const RadioRowsInput = ({ form, field, label, value, hint, error, onChange }) => (
  <FieldFrame label={label} hint={hint} error={error}>
    <View role="radiogroup" aria-label={label} style={styles.rows}>
      {field.getOptions(form.context).map((option) => (
        <CheckRow
          key={option.value}
          role="radio"
          label={option.label}
          isChecked={option.value === value}
          onChange={() => onChange(option.value)}
        />
      ))}
    </View>
  </FieldFrame>
);

const styles = StyleSheet.create({ rows: { marginHorizontal: -spacing.lg } });

export default RadioRowsInput;
