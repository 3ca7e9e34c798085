import Icon from "./Icon";
import ListRow from "./ListRow";
import RowText from "./RowText";

const MenuRow = ({
  icon,
  label,
  description,
  isDestructive = false,
  hasChevron = true,
  ...rowProps
}) => (
  <ListRow {...rowProps}>
    {icon && <Icon name={icon} color={isDestructive ? "error" : "primary"} />}
    <RowText label={label} description={description} color={isDestructive ? "error" : "text"} />
    {hasChevron && rowProps.onPress && <Icon name="chevron-right" size={20} />}
  </ListRow>
);

export default MenuRow;
