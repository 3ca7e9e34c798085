import { TASK_STATUS_OPTIONS } from "../../../domain/task";
import PickerField from "../common/PickerField";
import RecordFields from "../form/RecordFields";
import TaskCaseInput from "./TaskCaseInput";
import TaskDueInput from "./TaskDueInput";

const RENDER_INPUTS = {
  caseId: (props) => <TaskCaseInput {...props} />,
  dueAt: (props) => <TaskDueInput {...props} />,
  status: ({ label, value, error, onChange }) => (
    <PickerField
      label={label}
      options={TASK_STATUS_OPTIONS}
      value={value}
      error={error}
      onChange={onChange}
    />
  ),
};

const TaskFields = ({ form }) => <RecordFields form={form} renderInputs={RENDER_INPUTS} />;

export default TaskFields;
