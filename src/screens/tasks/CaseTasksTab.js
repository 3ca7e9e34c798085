import { isCaseClosed } from "../../../domain/caseStatus";
import CaseDetailLoader from "../../components/caseDetail/CaseDetailLoader";
import EmptyState from "../../components/common/EmptyState";
import FloatingAction from "../../components/common/FloatingAction";
import TaskList from "../../components/tasks/TaskList";
import TaskProgressCard from "../../components/tasks/TaskProgressCard";
import { useCase, useCaseDocuments } from "../../hooks/useDocuments";

const CaseTasks = ({ caseId, onCreate }) => {
  const caseSummary = useCase(caseId);
  const tasks = useCaseDocuments(caseId, "tasks");
  if (!caseSummary || !tasks) return null;

  const isReadOnly = isCaseClosed(caseSummary);
  const emptyMessage = isReadOnly
    ? "This case was closed without any tasks."
    : "Add what needs to be done for this family, and assign it to a coworker.";

  return (
    <>
      <TaskList
        tasks={tasks}
        hasAssignees
        isReadOnly={isReadOnly}
        header={tasks.length > 0 ? <TaskProgressCard caseSummary={caseSummary} /> : null}
        emptyState={
          <EmptyState
            icon="check-circle-outline"
            tone={isReadOnly ? "neutral" : "primary"}
            title="No tasks"
            message={emptyMessage}
          />
        }
      />
      {!isReadOnly && <FloatingAction label="New task" isAboveTabBar={false} onPress={onCreate} />}
    </>
  );
};

const CaseTasksTab = ({ navigation, route }) => {
  const { caseId } = route.params;
  return (
    <CaseDetailLoader caseId={caseId} collection="tasks">
      <CaseTasks caseId={caseId} onCreate={() => navigation.navigate("EditTask", { caseId })} />
    </CaseDetailLoader>
  );
};

export default CaseTasksTab;
