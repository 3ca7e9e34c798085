import { StyleSheet } from "react-native";

import { sizes } from "../../constants/theme";
import CheckRow from "../common/CheckRow";
import FieldFrame from "../common/FieldFrame";

const ConfirmationField = ({ label, description, value, error, onChange }) => (
  <FieldFrame error={error}>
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
  row: { minHeight: sizes.touchTarget, paddingHorizontal: 0, paddingVertical: 0 },
});

export default ConfirmationField;
