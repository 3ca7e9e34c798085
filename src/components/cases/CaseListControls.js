import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { STATUS_FILTER_OPTIONS, toggleFilterValue } from "../../../domain/caseListView";
import { MAX_COMPACT_FONT_SCALE, spacing } from "../../constants/theme";
import ChoiceChip from "../common/ChoiceChip";
import IconAction from "../common/IconAction";
import CaseViewSheet from "./CaseViewSheet";
import { useIsNarrow } from "./useIsNarrow";

const LAYOUT_SWITCHES = {
  list: { nextLayout: "card", icon: "view-agenda-outline", label: "Show as cards" },
  card: { nextLayout: "list", icon: "format-list-bulleted", label: "Show as list" },
};

// Three ticked chips and both buttons fit on one line from this width.
const MIN_WIDTH_WITH_FULL_CHIPS = 390;

const CaseListControls = ({ view, onChange }) => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isNarrow = useIsNarrow();
  const hasCompactChips = useIsNarrow(MIN_WIDTH_WITH_FULL_CHIPS);
  const { statusFilter, caseTypeFilter, layout } = view;
  const { nextLayout, ...layoutAction } = LAYOUT_SWITCHES[layout];
  return (
    <View style={styles.controls}>
      <View style={styles.chips}>
        {STATUS_FILTER_OPTIONS.map(({ value, label }) => (
          <ChoiceChip
            key={value}
            label={label}
            maxFontScale={MAX_COMPACT_FONT_SCALE}
            isCompact={hasCompactChips}
            isSelected={statusFilter.includes(value)}
            onPress={() => onChange({ statusFilter: toggleFilterValue(statusFilter, value) })}
          />
        ))}
      </View>
      <IconAction
        icon="sort"
        label="Sort and filter"
        variant={caseTypeFilter.length > 0 ? "tonal" : "plain"}
        onPress={() => setIsSheetOpen(true)}
      />
      {!isNarrow && (
        <IconAction {...layoutAction} onPress={() => onChange({ layout: nextLayout })} />
      )}
      <CaseViewSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        hasLayoutSwitch={isNarrow}
        view={view}
        onChange={onChange}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  controls: {
    flexDirection: "row",
    alignItems: "center",
    marginTop: spacing.sm,
    marginRight: -10,
    marginBottom: -spacing.md,
  },
  chips: { flex: 1, flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
});

export default CaseListControls;
