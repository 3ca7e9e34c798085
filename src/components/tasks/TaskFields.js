import { TASK_STATUS_OPTIONS } from "../../../domain/task";
import PickerField from "../common/PickerField";
import RecordFields from "../form/RecordFields";
import TaskCaseInput from "./TaskCaseInput";
import TaskDueInput from "./TaskDueInput";
import TaskTitleInput from "./TaskTitleInput";

const RENDER_INPUTS = {
  title: (props) => <TaskTitleInput {...props} />,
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
