import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import ChoiceChip from "../common/ChoiceChip";

// A new case lacks enough items to fill the screen.
const MAX_COLLAPSED_CHIP_COUNT = 5;

/** `items` are `[{ label, record, field }]`. Each chip opens the record's form at its field. */
const MissingItemChips = ({ caseId, items }) => {
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && items.length > MAX_COLLAPSED_CHIP_COUNT;
  const visibleItems = isCollapsed ? items.slice(0, MAX_COLLAPSED_CHIP_COUNT - 1) : items;

  return (
    <View style={styles.chips}>
      {visibleItems.map(({ label, record, field }) => (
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
      {isCollapsed && (
        <ChoiceChip
          role="button"
          isCompact
          trailingIcon="chevron-down"
          label={`${items.length - visibleItems.length} more`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  // The margin offsets the part of a touch target that is taller than its chip.
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: 6, marginVertical: -spacing.xs },
});

export default MissingItemChips;
