import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { normalizeSearchText } from "../../../domain/searchText";
import { spacing } from "../../constants/theme";
import CheckRow from "./CheckRow";
import EmptyState from "./EmptyState";
import SearchBar from "./SearchBar";

const OptionList = ({ options, isSearchable, role, selectedValues, onSelect, emptyMessage }) => {
  const [query, setQuery] = useState("");
  const searchText = normalizeSearchText(query);
  const matchingOptions = options.filter(({ label, description = "" }) =>
    normalizeSearchText(`${label} ${description}`).includes(searchText),
  );

  return (
    <>
      {isSearchable && (
        <View style={styles.search}>
          <SearchBar
            isOnHeader={false}
            placeholder="Search"
            value={query}
            onChangeText={setQuery}
          />
        </View>
      )}
      {matchingOptions.map((option) => (
        <CheckRow
          key={option.value}
          role={role}
          label={option.label}
          description={option.description}
          isChecked={selectedValues.includes(option.value)}
          onChange={() => onSelect(option.value)}
        />
      ))}
      {matchingOptions.length === 0 && (
        <EmptyState
          isCompact
          icon="magnify"
          title={query ? "No matches" : emptyMessage}
          message={query && "Check the spelling, or try fewer letters."}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});

export default OptionList;
