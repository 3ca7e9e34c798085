import { taskRecord } from "../../../domain/task";
import Pill from "../common/Pill";

const STATUS_TONES = { open: "neutral", in_progress: "primary", done: "success" };

const TaskStatusPill = ({ task }) =>
  task.syncState === "failed" ? (
    <Pill label="Not saved" icon="alert-circle-outline" tone="error" />
  ) : (
    <Pill label={taskRecord.formatValue("status", task.status)} tone={STATUS_TONES[task.status]} />
  );

export default TaskStatusPill;
