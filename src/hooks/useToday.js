import { isTaskOverdue } from "../../domain/taskSchedule";
import { getZonedDate } from "../../domain/zonedTime";
import { CASE_ROW_COLLECTIONS } from "../services/caseRows";
import { listTaskDeadlines } from "../services/tasks";
import { listCasesAwaitingReply, listCasesWithService } from "../services/today";
import { useCurrentTime } from "./useCurrentTime";
import { useLocalQuery } from "./useLocalQuery";
import { useOrganisation } from "./useOrganisation";

// Each returns undefined until SQLite has answered.

export const useCasesWithServiceToday = () => {
  const organisation = useOrganisation();
  const date = getZonedDate(useCurrentTime(), organisation.timeZone);
  return useLocalQuery({
    queryKey: ["casesWithService", organisation.id, organisation.timeZone, date],
    read: (session) => listCasesWithService(session, organisation, date),
    watches: { collections: CASE_ROW_COLLECTIONS },
  }).data;
};

export const useCasesAwaitingReply = () => {
  const orgId = useOrganisation().id;
  return useLocalQuery({
    queryKey: ["casesAwaitingReply", orgId],
    read: (session) => listCasesAwaitingReply(session, orgId),
    watches: { collections: CASE_ROW_COLLECTIONS },
  }).data;
};

export const useOverdueTaskCount = () => {
  const orgId = useOrganisation().id;
  const now = useCurrentTime();
  const { data: tasks } = useLocalQuery({
    queryKey: ["ownTaskDeadlines", orgId],
    read: (session) => listTaskDeadlines(session, { orgId, assigneeId: session.userId }),
    watches: { collections: ["tasks", "cases"] },
  });
  return tasks?.filter((task) => isTaskOverdue(task, now)).length;
};
