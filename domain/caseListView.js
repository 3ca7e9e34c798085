export const STATUS_FILTER_OPTIONS = [
  { value: "active", label: "Active", statuses: ["draft", "active"] },
  { value: "pending", label: "Pending", statuses: ["pending"] },
  { value: "closed", label: "Closed", statuses: ["closed"] },
];

export const SORT_OPTIONS = [
  { value: "dod", label: "Date of death", description: "Latest first", title: "By date of death" },
  { value: "updated", label: "Last updated", description: "Latest first", title: "By last update" },
  { value: "name", label: "Name", description: "Last name, A to Z", title: "By name" },
];

export const DEFAULT_CASE_LIST_VIEW = {
  layout: "list",
  sort: "dod",
  statusFilter: ["active", "pending"],
  caseTypeFilter: [],
};

/** An empty `statusFilter` excludes nothing. */
export const getFilteredStatuses = (statusFilter) =>
  STATUS_FILTER_OPTIONS.filter(
    ({ value }) => statusFilter.length === 0 || statusFilter.includes(value),
  ).flatMap(({ statuses }) => statuses);

export const ALL_CASE_STATUSES = getFilteredStatuses([]);

/** The saved view belongs to the phone, so it may name another organisation's case types. */
export const resolveCaseListView = (savedView, caseTypes) => {
  const view = { ...DEFAULT_CASE_LIST_VIEW, ...savedView };
  const isKnownType = (caseTypeId) => caseTypes.some(({ id }) => id === caseTypeId);
  return { ...view, caseTypeFilter: view.caseTypeFilter.filter(isKnownType) };
};

export const toggleFilterValue = (filter, value) =>
  filter.includes(value) ? filter.filter((item) => item !== value) : [...filter, value];
