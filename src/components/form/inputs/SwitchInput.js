import { StyleSheet } from "react-native";

import FieldFrame from "../../common/FieldFrame";
import SwitchRow from "../../common/SwitchRow";

const SwitchInput = ({ label, value, hint, error, onChange }) => (
  <FieldFrame error={error}>
    <SwitchRow
      label={label}
      description={hint}
      value={value}
      onChange={onChange}
      style={styles.row}
    />
  </FieldFrame>
);

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0, paddingVertical: 0 },
});

export default SwitchInput;
