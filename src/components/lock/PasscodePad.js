import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import { useIsShortScreen } from "../../hooks/useIsShortScreen";
import Keypad from "./Keypad";
import PasscodeDots from "./PasscodeDots";

/** Shows `minLength` dots, and adds one for each further digit up to `maxLength`. */
const PasscodePad = ({ value, minLength, maxLength = minLength, action, onChange }) => {
  const isShortScreen = useIsShortScreen();

  const appendDigit = (digit) => {
    if (value.length < maxLength) onChange(value + digit);
  };

  return (
    <View style={isShortScreen ? styles.shortPad : styles.pad}>
      <PasscodeDots filledCount={value.length} totalCount={Math.max(minLength, value.length)} />
      <Keypad action={action} onDigit={appendDigit} onDelete={() => onChange(value.slice(0, -1))} />
    </View>
  );
};

const styles = StyleSheet.create({
  pad: { gap: 40 },
  shortPad: { gap: 20, marginTop: -spacing.sm },
});

export default PasscodePad;
