import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import { DISABLED_OPACITY, radius, sizes } from "../../constants/theme";
import Icon from "./Icon";
import Touchable from "./Touchable";

const VARIANTS = {
  plain: { foreground: "textSecondary" },
  header: { foreground: "onHeader" },
  tonal: { foreground: "onPrimaryContainer", container: "primaryContainer" },
  primary: { foreground: "onPrimary", container: "primary" },
};

const IconAction = ({
  icon,
  label,
  variant = "plain",
  color,
  iconSize = 24,
  isDisabled,
  style,
  ...touchableProps
}) => {
  const { colors } = useTheme();
  const { foreground, container } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      style={[
        styles.button,
        { backgroundColor: colors[container] },
        isDisabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      <Icon name={icon} size={iconSize} color={color ?? foreground} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.full,
    alignItems: "center",
    justifyContent: "center",
  },
  disabled: { opacity: DISABLED_OPACITY },
});

export default IconAction;
