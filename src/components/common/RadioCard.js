import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { radius, spacing } from "../../constants/theme";
import AppText from "./AppText";
import SelectionMark from "./SelectionMark";
import Touchable from "./Touchable";

const RadioCard = ({ caption, label, description, isSelected, onPress, style }) => {
  const { colors } = useTheme();
  const stateStyle = isSelected
    ? [styles.selected, { borderColor: colors.primary, backgroundColor: colors.primaryContainer }]
    : { borderColor: colors.divider, backgroundColor: colors.surface };

  return (
    <Touchable
      role="radio"
      aria-label={[caption, label, description].filter(Boolean).join(", ")}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, stateStyle, style]}
    >
      <SelectionMark type="radio" isChecked={isSelected} />
      <View style={styles.text}>
        {Boolean(caption) && (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        )}
        <AppText variant="rowTitle">{label}</AppText>
        {Boolean(description) && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: 14,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  selected: { padding: 13, borderWidth: 2 },
  text: { flex: 1 },
});

export default RadioCard;
