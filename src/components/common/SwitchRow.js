import { Switch } from "react-native-paper";
import { spacing } from "../../constants/theme";
import Icon from "./Icon";
import ListRow from "./ListRow";
import RowText from "./RowText";

const SwitchRow = ({ icon, label, description, value, onChange, isDisabled = false, style }) => (
  <ListRow style={style}>
    {icon && <Icon name={icon} color="primary" />}
    <RowText label={label} description={description} />
    <Switch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      disabled={isDisabled}
      hitSlop={spacing.md}
    />
  </ListRow>
);

export default SwitchRow;
