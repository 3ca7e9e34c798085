import { StyleSheet, View } from "react-native";

import { spacing } from "../../../constants/theme";
import ChoiceChip from "../../common/ChoiceChip";
import FieldFrame from "../../common/FieldFrame";

const CaseTypeChips = ({ form, field, label, value, error, onChange }) => (
  <FieldFrame label={label} error={error}>
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {field.getOptions(form.context).map((option) => (
        <ChoiceChip
          key={option.value}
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

export default CaseTypeChips;
