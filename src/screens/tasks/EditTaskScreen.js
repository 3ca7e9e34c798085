import { isCaseClosed } from "../../../domain/caseStatus";
import { getTaskPath } from "../../../domain/task";
import EmptyState from "../../components/common/EmptyState";
import HeaderBar from "../../components/common/HeaderBar";
import ScrollPage from "../../components/common/ScrollPage";
import SkeletonPage from "../../components/common/SkeletonPage";
import { useCloseScreen } from "../../components/form/useCloseScreen";
import ConnectionStrip from "../../components/sync/ConnectionStrip";
import EditTaskForm from "../../components/tasks/EditTaskForm";
import NewTaskForm from "../../components/tasks/NewTaskForm";
import { useCase, useDocument } from "../../hooks/useDocuments";
import { useOrganisation } from "../../hooks/useOrganisation";

const NOT_CACHED = {
  icon: "cloud-off-outline",
  title: "This task is not on this phone",
  message: "It has not arrived yet, or it was completed some time ago.",
};
const DELETED = {
  icon: "trash-can-outline",
  title: "This task has been deleted",
  message: "There is nothing more to do for it.",
};
const CASE_CLOSED = {
  icon: "lock-outline",
  title: "This case is closed",
  message: "Its tasks cannot be changed. A director can reopen it in the office system.",
};

const getUnavailableState = (task, caseSummary) => {
  if (!task) return NOT_CACHED;
  if (task.isDeleted) return DELETED;
  return caseSummary && isCaseClosed(caseSummary) ? CASE_CLOSED : null;
};

const StoredTask = ({ taskId, caseId, onClose }) => {
  const task = useDocument(getTaskPath({ orgId: useOrganisation().id, caseId, taskId }));
  const caseSummary = useCase(caseId);
  if (task === undefined || caseSummary === undefined) return <SkeletonPage />;

  const unavailableState = getUnavailableState(task, caseSummary);
  return unavailableState ? (
    <ScrollPage>
      <EmptyState
        tone="neutral"
        action={{ label: "Go back", onPress: onClose }}
        {...unavailableState}
      />
    </ScrollPage>
  ) : (
    <EditTaskForm key={task.path} task={task} caseSummary={caseSummary} onClose={onClose} />
  );
};

/** Without `taskId` it creates a task. Without `caseId` the task is a general one. */
const EditTaskScreen = ({ route }) => {
  const { taskId, caseId = null } = route.params ?? {};
  const closeScreen = useCloseScreen();
  return (
    <>
      <HeaderBar title={taskId ? "Edit task" : "New task"} onClose={closeScreen} />
      <ConnectionStrip />
      {taskId ? (
        <StoredTask taskId={taskId} caseId={caseId} onClose={closeScreen} />
      ) : (
        <NewTaskForm caseId={caseId} onClose={closeScreen} />
      )}
    </>
  );
};

export default EditTaskScreen;
