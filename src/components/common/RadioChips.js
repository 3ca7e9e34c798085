import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import ChoiceChip from "./ChoiceChip";
import FieldFrame from "./FieldFrame";

/** A field whose few `options` are all in view. */
const RadioChips = ({ label, options, value, hint, error, onChange }) => (
  <FieldFrame label={label} hint={hint} error={error}>
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {options.map((option) => (
        <ChoiceChip
          key={option.label}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  </FieldFrame>
);

const styles = StyleSheet.create({
  chips: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});

export default RadioChips;
