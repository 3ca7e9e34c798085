import { getMemberName } from "../../../domain/memberName";
import { formatPersonName } from "../../../domain/personName";
import { useMembers } from "../../hooks/useMembers";
import { useOpenCase } from "../../hooks/useOpenCase";
import { useTimeFormatter } from "../../hooks/useTimeFormatter";
import Card from "../common/Card";
import DetailRow from "../common/DetailRow";

/** What the task form does not edit: the task's case, and who completed it. */
const TaskSummaryCard = ({ task, caseSummary }) => {
  const openCase = useOpenCase();
  const members = useMembers();
  const formatTime = useTimeFormatter();
  return (
    <Card hasRows>
      <DetailRow
        icon="folder-account-outline"
        label="Case"
        value={caseSummary ? formatPersonName(caseSummary) : "None (general task)"}
        onPress={caseSummary ? () => openCase(caseSummary.id, "tasks") : undefined}
      />
      {Boolean(task.completedAt) && (
        <DetailRow
          icon="check-circle-outline"
          iconColor="success"
          label={`Completed · ${formatTime(task.completedAt)}`}
          value={getMemberName(members, task.completedBy)}
        />
      )}
    </Card>
  );
};

export default TaskSummaryCard;
