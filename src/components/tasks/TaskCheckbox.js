import { isTaskDone } from "../../../domain/task";
import IconAction from "../common/IconAction";

const TaskCheckbox = ({ task, isDisabled, onToggle }) => {
  const isDone = isTaskDone(task);
  return (
    <IconAction
      role="checkbox"
      aria-checked={isDone}
      label={`Done: ${task.title}`}
      icon={isDone ? "check-circle" : "circle-outline"}
      color={isDone ? "success" : "textSecondary"}
      isDisabled={isDisabled}
      onPress={() => onToggle(task)}
    />
  );
};

export default TaskCheckbox;
