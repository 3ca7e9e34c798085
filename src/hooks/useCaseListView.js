import { useQuery, useQueryClient } from "@tanstack/react-query";

import { resolveCaseListView } from "../../domain/caseListView";
import { readCaseListView, saveCaseListView } from "../services/caseList";
import { useDeviceDatabase } from "./useDeviceDatabase";
import { useOrganisation } from "./useOrganisation";
import { useSaveAction } from "./useSaveAction";

const QUERY_KEY = ["caseListView"];

/** The view that is saved on this phone. `view` is undefined until it has been read. */
export const useCaseListView = () => {
  const deviceDatabase = useDeviceDatabase();
  const { caseTypes } = useOrganisation();
  const queryClient = useQueryClient();
  const runSave = useSaveAction();
  const { data: view } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => readCaseListView(deviceDatabase),
    select: (savedView) => resolveCaseListView(savedView, caseTypes),
  });

  const updateView = (changes) => {
    const nextView = queryClient.setQueryData(QUERY_KEY, (saved) => ({ ...saved, ...changes }));
    return runSave(() => saveCaseListView(deviceDatabase, nextView));
  };

  return { view, updateView };
};
