import { StyleSheet } from "react-native";

import CheckRow from "../common/CheckRow";
import FieldFrame from "../common/FieldFrame";

const ConfirmationField = ({ label, description, value, error, onChange }) => (
  <FieldFrame error={error} style={styles.frame}>
    <CheckRow
      label={label}
      description={description}
      isChecked={value}
      onChange={onChange}
      style={styles.row}
    />
  </FieldFrame>
);

const styles = StyleSheet.create({
  frame: { gap: 0, marginVertical: -4 },
  row: { minHeight: 44, paddingHorizontal: 0, paddingVertical: 0 },
});

export default ConfirmationField;
