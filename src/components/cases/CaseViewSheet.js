import { StyleSheet, View } from "react-native";

import { SORT_OPTIONS, toggleFilterValue } from "../../../domain/caseListView";
import { spacing } from "../../constants/theme";
import { useOrganisation } from "../../hooks/useOrganisation";
import ActionButton from "../common/ActionButton";
import BottomSheet from "../common/BottomSheet";
import CheckRow from "../common/CheckRow";
import ChoiceChip from "../common/ChoiceChip";
import SectionLabel from "../common/SectionLabel";
import SwitchRow from "../common/SwitchRow";

/** `hasLayoutSwitch` is for a narrow screen, where the list has no room for its layout button. */
const CaseViewSheet = ({ isOpen, onClose, hasLayoutSwitch, view, onChange }) => {
  const { caseTypes } = useOrganisation();
  const { layout, sort, caseTypeFilter } = view;
  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title="Sort and filter"
      hasRows
      footer={<ActionButton label="Done" onPress={onClose} />}
    >
      {hasLayoutSwitch && (
        <SwitchRow
          label="Show as cards"
          value={layout === "card"}
          onChange={(isCard) => onChange({ layout: isCard ? "card" : "list" })}
        />
      )}
      <SectionLabel style={styles.label}>Sort by</SectionLabel>
      {SORT_OPTIONS.map(({ value, label, description }) => (
        <CheckRow
          key={value}
          role="radio"
          label={label}
          description={description}
          isChecked={value === sort}
          onChange={() => onChange({ sort: value })}
        />
      ))}
      <SectionLabel style={styles.label}>Case type</SectionLabel>
      <View style={styles.chips}>
        <ChoiceChip
          label="All types"
          isSelected={caseTypeFilter.length === 0}
          onPress={() => onChange({ caseTypeFilter: [] })}
        />
        {caseTypes.map(({ id, name }) => (
          <ChoiceChip
            key={id}
            label={name}
            isSelected={caseTypeFilter.includes(id)}
            onPress={() => onChange({ caseTypeFilter: toggleFilterValue(caseTypeFilter, id) })}
          />
        ))}
      </View>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.lg, marginTop: spacing.sm, marginBottom: spacing.xs },
  chips: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});

export default CaseViewSheet;
