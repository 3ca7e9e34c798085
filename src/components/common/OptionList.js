import { normalizeSearchText } from "../../../domain/searchText";
import CheckRow from "./CheckRow";
import EmptyState from "./EmptyState";

const OptionList = ({ options, query, role, selectedValues, onSelect, emptyMessage }) => {
  const searchText = normalizeSearchText(query);
  const matchingOptions = options.filter(({ label, description = "" }) =>
    normalizeSearchText(`${label} ${description}`).includes(searchText),
  );

  return (
    <>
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

export default OptionList;
