import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import ChoiceChip from "../common/ChoiceChip";

/** `items` are `[{ label, record, field }]`. Each chip opens the record's form at its field. */
const MissingItemChips = ({ caseId, items }) => {
  const navigation = useNavigation();
  return (
    <View style={styles.chips}>
      {items.map(({ label, record, field }) => (
        <ChoiceChip
          key={field}
          role="button"
          isSelected
          isCompact
          icon="plus"
          label={label}
          aria-label={`Add ${label}`}
          onPress={() =>
            navigation.navigate("EditCaseRecord", { caseId, collection: record, field })
          }
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  // The margin offsets the part of each touch target that is taller than its chip.
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: 6, marginVertical: -spacing.sm },
});

export default MissingItemChips;
