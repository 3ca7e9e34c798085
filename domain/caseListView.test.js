import { DEFAULT_CASE_LIST_VIEW, resolveCaseListView } from "./caseListView.js";

const CASE_TYPES = [{ id: "burial" }, { id: "cremation" }];

test("a phone without a saved view gets the default one", () => {
  expect(resolveCaseListView(null, CASE_TYPES)).toEqual(DEFAULT_CASE_LIST_VIEW);
});

test("another organisation's case type is dropped from the filter", () => {
  const view = resolveCaseListView({ caseTypeFilter: ["inhumation", "burial"] }, CASE_TYPES);

  expect(view.caseTypeFilter).toEqual(["burial"]);
});
