import { StyleSheet } from "react-native";
import { Switch } from "react-native-paper";
import { spacing } from "../../constants/theme";
import Icon from "./Icon";
import ListRow from "./ListRow";
import RowText from "./RowText";

/** The whole row toggles, but only the switch is a control to a screen reader. */
const SwitchRow = ({ icon, label, description, value, onChange, isDisabled = false, style }) => (
  <ListRow
    role="none"
    accessible={false}
    tabIndex={-1}
    isDisabled={isDisabled}
    onPress={() => onChange(!value)}
    trailing={
      <Switch
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        style={styles.switch}
      />
    }
    style={style}
  >
    {icon && <Icon name={icon} color="primary" />}
    <RowText label={label} description={description} />
  </ListRow>
);

const styles = StyleSheet.create({ switch: { marginRight: spacing.xs } });

export default SwitchRow;
