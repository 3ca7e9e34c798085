import { useTheme } from "react-native-paper";
import MaterialDesignIcons from "@react-native-vector-icons/material-design-icons";

/** Decorative: the adjacent text or the enclosing control carries the accessible name. */
const Icon = ({ name, size = 22, color = "textSecondary", style }) => {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} style={style} />
  );
};

export default Icon;
