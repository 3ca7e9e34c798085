import { getTaskProgress } from "../../../domain/task";
import AppText from "../common/AppText";
import Card from "../common/Card";
import ProgressMeter from "../common/ProgressMeter";

const TaskProgressCard = ({ caseSummary }) => {
  const { doneCount, totalCount } = getTaskProgress(caseSummary);
  return (
    <Card
      title="Progress"
      trailing={
        <AppText variant="caption" color="textSecondary">
          {doneCount} of {totalCount} done
        </AppText>
      }
    >
      <ProgressMeter
        label="Tasks done"
        value={doneCount}
        total={totalCount}
        color={doneCount === totalCount ? "success" : "primary"}
      />
    </Card>
  );
};

export default TaskProgressCard;
