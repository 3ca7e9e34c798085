import { StyleSheet } from "react-native";

import { getFilteredStatuses } from "../../../../domain/caseListView";
import { spacing } from "../../../constants/theme";
import AppText from "../../common/AppText";
import EmptyState from "../../common/EmptyState";

const NO_FILTERS = { statusFilter: [], caseTypeFilter: [] };

const hasFilters = ({ statusFilter, caseTypeFilter }) =>
  caseTypeFilter.length > 0 ||
  getFilteredStatuses(statusFilter).length < getFilteredStatuses([]).length;

const isCacheSufficient = (result, view, { hasFirstBatch, isComplete }) => {
  const needsClosedCases =
    result.isSearch || getFilteredStatuses(view.statusFilter).includes("closed");
  return needsClosedCases ? isComplete : hasFirstBatch;
};

/** Says why the list ends where it does, unless it simply shows every case asked for. */
const CaseListFooter = ({ result, view, cacheState, onViewChange }) => {
  if (!isCacheSufficient(result, view, cacheState)) {
    return (
      <AppText variant="caption" color="textSecondary" isCentered style={styles.notice}>
        Some cases have not reached this phone yet. They will appear here as they arrive.
      </AppText>
    );
  }
  if (result.cases.length > 0) return null;
  if (result.isSearch) {
    return (
      <EmptyState
        isCompact
        icon="magnify"
        title="No matching cases"
        message="Try part of the name, or the case number. Closed cases are searched too."
      />
    );
  }
  if (!hasFilters(view)) return null;
  return (
    <EmptyState
      isCompact
      icon="filter-outline"
      title={
        result.pinnedCases.length > 0 ? "No other cases in this view" : "No cases in this view"
      }
      action={{ label: "Show all cases", onPress: () => onViewChange(NO_FILTERS) }}
    />
  );
};

const styles = StyleSheet.create({ notice: { padding: spacing.xl } });

export default CaseListFooter;
