import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { getInitials } from "../../../domain/personName";
import { radius, tones } from "../../constants/theme";
import AppText from "./AppText";
import Icon from "./Icon";

const HEADER_COLORS = { foreground: "onHeader", container: "headerControl" };

/** A circle with the initials of `name`, or with `icon` when there are none. */
const Avatar = ({
  name,
  icon = "account-outline",
  size = 40,
  tone = "primary",
  isOnHeader = false,
}) => {
  const { colors } = useTheme();
  const { foreground, container } = isOnHeader ? HEADER_COLORS : tones[tone];
  const initials = getInitials(name);

  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[container] }]}
    >
      {initials ? (
        <AppText
          weight="semibold"
          color={foreground}
          allowFontScaling={false}
          style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}
        >
          {initials}
        </AppText>
      ) : (
        <Icon name={icon} size={Math.round(size * 0.52)} color={foreground} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  circle: { borderRadius: radius.full, alignItems: "center", justifyContent: "center" },
});

export default Avatar;
