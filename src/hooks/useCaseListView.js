import { useState } from "react";

import { DEFAULT_CASE_LIST_VIEW } from "../../domain/caseListView";

export const useCaseListView = () => {
  const [view, setView] = useState(DEFAULT_CASE_LIST_VIEW);
  return { view, updateView: (changes) => setView({ ...view, ...changes }) };
};
