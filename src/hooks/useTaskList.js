import { keepPreviousData } from "@tanstack/react-query";
import { useState } from "react";

import { readTaskList } from "../services/tasks";
import { useLocalQuery } from "./useLocalQuery";
import { useOrganisation } from "./useOrganisation";

const DONE_PAGE_SIZE = 10;

/** `tasks` holds every unfinished task and a page of done ones. A null `assigneeId` is everyone. */
export const useTaskList = (assigneeId) => {
  const orgId = useOrganisation().id;
  const [doneLimit, setDoneLimit] = useState(DONE_PAGE_SIZE);
  const { data } = useLocalQuery({
    queryKey: ["taskList", orgId, assigneeId, doneLimit],
    read: (session) => readTaskList(session, { orgId, assigneeId }, doneLimit),
    watches: { collections: ["tasks", "cases"] },
    // Raising `doneLimit` keeps the rows on screen.
    placeholderData: keepPreviousData,
  });
  return { ...data, showMoreDone: () => setDoneLimit(doneLimit + DONE_PAGE_SIZE) };
};
