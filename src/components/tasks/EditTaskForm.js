import { useNavigation } from "@react-navigation/native";

import { taskRecord } from "../../../domain/task";
import { useRecordContext } from "../../hooks/useRecordContext";
import { useRecordForm } from "../../hooks/useRecordForm";
import { useSession } from "../../hooks/useSession";
import { deleteTask, updateTask } from "../../services/tasks";
import AlertBanner from "../common/AlertBanner";
import DeleteButton from "../deletion/DeleteButton";
import RecordFormPage from "../form/RecordFormPage";
import TaskFields from "./TaskFields";
import TaskSummaryCard from "./TaskSummaryCard";

const RefusedTaskNotice = () => {
  const navigation = useNavigation();
  return (
    <AlertBanner
      title="This task was not accepted"
      message="Only this phone has it."
      action={{ label: "Review", onPress: () => navigation.navigate("Sync") }}
    />
  );
};

const EditTaskForm = ({ task, caseSummary, onClose }) => {
  const session = useSession();
  const form = useRecordForm({
    record: taskRecord,
    values: task,
    draftKey: task.path,
    context: useRecordContext(),
    onSave: async (edit) => {
      if (Object.keys(edit.changedFields).length > 0) await updateTask(session, task, edit);
      onClose();
    },
  });

  return (
    <RecordFormPage form={form}>
      {task.syncState === "failed" && <RefusedTaskNotice />}
      <TaskSummaryCard task={task} caseSummary={caseSummary} />
      <TaskFields form={form} />
      <DeleteButton
        icon="trash-can-outline"
        label="Delete task"
        confirmation={{
          title: "Delete this task?",
          message: `“${task.title}” will be removed for everyone.`,
          confirmLabel: "Delete",
        }}
        onDelete={() => deleteTask(session, task)}
        onDeleted={onClose}
      />
    </RecordFormPage>
  );
};

export default EditTaskForm;
