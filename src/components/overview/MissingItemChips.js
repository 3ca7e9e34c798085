import { useNavigation } from "@react-navigation/native";
import { ScrollView, StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import ChoiceChip from "../common/ChoiceChip";

const CHIPS_PER_ROW = 3;
const MAX_ROW_COUNT = 3;

// Fills column by column, so that the first items are the ones in view.
const splitIntoRows = (items) => {
  const rowCount = Math.min(MAX_ROW_COUNT, Math.ceil(items.length / CHIPS_PER_ROW));
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    items.filter((item, index) => index % rowCount === rowIndex),
  );
};

/**
 * `items` are `[{ label, record, field }]`. Each chip opens the record's form at its field. The
 * rows scroll sideways, because a new case lacks enough items to fill the screen.
 */
const MissingItemChips = ({ caseId, items }) => {
  const navigation = useNavigation();
  const renderChip = ({ label, record, field }) => (
    <ChoiceChip
      key={field}
      role="button"
      isSelected
      isCompact
      icon="plus"
      label={label}
      aria-label={`Add ${label}`}
      onPress={() => navigation.navigate("EditCaseRecord", { caseId, collection: record, field })}
    />
  );

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroll}>
      <View style={styles.rows}>
        {splitIntoRows(items).map((row) => (
          <View key={row[0].field} style={styles.row}>
            {row.map(renderChip)}
          </View>
        ))}
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  // Reaches the card's edges, and offsets the part of a touch target that is taller than its chip.
  scroll: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
  rows: { paddingHorizontal: spacing.lg },
  row: { flexDirection: "row", gap: 6 },
});

export default MissingItemChips;
