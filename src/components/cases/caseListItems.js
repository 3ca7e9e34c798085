import { SORT_OPTIONS } from "../../../domain/caseListView";

const toSectionItems = (title, caseRows) => {
  if (caseRows.length === 0) return [];
  const caseItems = caseRows.map((caseRow, index) => ({
    key: caseRow.id,
    caseRow,
    isFirst: index === 0,
    isLast: index === caseRows.length - 1,
  }));
  return [{ key: title, title }, ...caseItems];
};

const getViewTitle = ({ sort, caseTypeFilter }, caseTypes) => {
  const { title } = SORT_OPTIONS.find(({ value }) => value === sort);
  const typeNames = caseTypes
    .filter(({ id }) => caseTypeFilter.includes(id))
    .map(({ name }) => name);
  return typeNames.length > 0 ? `${title} · ${typeNames.join(", ")}` : title;
};

/** Flattens a `useCaseList` result into `{ key, title }` and `{ key, caseRow, isFirst, isLast }`. */
export const getCaseListItems = (result, view, caseTypes) => {
  if (result.isSearch) {
    return toSectionItems(result.isApproximate ? "Similar cases" : "Matching cases", result.cases);
  }
  return [
    ...toSectionItems("Pinned", result.pinnedCases),
    ...toSectionItems(getViewTitle(view, caseTypes), result.cases),
  ];
};
