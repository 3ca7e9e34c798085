import { StyleSheet } from "react-native";
import { DISABLED_OPACITY } from "../../constants/theme";
import ListRow from "./ListRow";
import RowText from "./RowText";
import SelectionMark from "./SelectionMark";

const CheckRow = ({
  label,
  description,
  isChecked,
  onChange,
  role = "checkbox",
  isDisabled = false,
  trailing,
  style,
}) => (
  <ListRow
    role={role}
    label={[label, description].filter(Boolean).join(", ")}
    aria-checked={isChecked}
    isDisabled={isDisabled}
    onPress={() => onChange(!isChecked)}
    trailing={trailing}
    style={[isDisabled && styles.disabled, style]}
  >
    <SelectionMark type={role} isChecked={isChecked} />
    <RowText label={label} description={description} />
  </ListRow>
);

const styles = StyleSheet.create({ disabled: { opacity: DISABLED_OPACITY } });

export default CheckRow;
