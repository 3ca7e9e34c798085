import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { radius, spacing } from "../../constants/theme";
import { useIsShortScreen } from "../../hooks/useIsShortScreen";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";

const DIGIT_ROWS = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
];

const DigitKey = ({ digit, sizeStyle, onDigit }) => {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={digit}
      onPress={() => onDigit(digit)}
      rippleColor={colors.headerControl}
      style={[styles.key, sizeStyle, { backgroundColor: colors.headerControl }]}
    >
      <AppText weight="medium" color="onHeader" allowFontScaling={false} style={styles.digit}>
        {digit}
      </AppText>
    </Touchable>
  );
};

const IconKey = ({ icon, label, sizeStyle, onPress }) => {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      rippleColor={colors.headerControl}
      style={[styles.key, sizeStyle]}
    >
      <Icon name={icon} size={28} color="onHeader" />
    </Touchable>
  );
};

/** `action`, `{ icon, label, onPress }`, fills the key to the left of 0. */
const Keypad = ({ action, onDigit, onDelete }) => {
  const isShortScreen = useIsShortScreen();
  const sizeStyle = isShortScreen ? styles.smallKey : styles.largeKey;

  return (
    <View style={{ gap: isShortScreen ? spacing.sm : spacing.lg }}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} style={styles.row}>
          {digits.map((digit) => (
            <DigitKey key={digit} digit={digit} sizeStyle={sizeStyle} onDigit={onDigit} />
          ))}
        </View>
      ))}
      <View style={styles.row}>
        {action ? <IconKey {...action} sizeStyle={sizeStyle} /> : <View style={sizeStyle} />}
        <DigitKey digit="0" sizeStyle={sizeStyle} onDigit={onDigit} />
        <IconKey icon="backspace-outline" label="Delete" sizeStyle={sizeStyle} onPress={onDelete} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "center", gap: spacing.xl },
  key: { alignItems: "center", justifyContent: "center", borderRadius: radius.full },
  largeKey: { width: 76, height: 76 },
  smallKey: { width: 60, height: 60 },
  digit: { fontSize: 28, lineHeight: 34 },
});

export default Keypad;
