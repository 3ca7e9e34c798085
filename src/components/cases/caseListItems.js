import { SORT_OPTIONS } from "../../../domain/caseListView";
import { toSectionItems } from "../common/sectionItems";

const toCaseItems = (title, caseRows) => toSectionItems(title, caseRows, ({ id }) => id);

const getViewTitle = ({ sort, caseTypeFilter }, caseTypes) => {
  const { title } = SORT_OPTIONS.find(({ value }) => value === sort);
  const typeNames = caseTypes
    .filter(({ id }) => caseTypeFilter.includes(id))
    .map(({ name }) => name);
  return typeNames.length > 0 ? `${title} · ${typeNames.join(", ")}` : title;
};

/** Flattens a `useCaseList` result into section items whose rows are case rows. */
export const getCaseListItems = (result, view, caseTypes) => {
  if (result.isSearch) {
    return toCaseItems(result.isApproximate ? "Similar cases" : "Matching cases", result.cases);
  }
  return [
    ...toCaseItems("Pinned", result.pinnedCases),
    ...toCaseItems(getViewTitle(view, caseTypes), result.cases),
  ];
};
