import { useState } from "react";

import { taskRecord } from "../../../domain/task";
import { useRecordContext } from "../../hooks/useRecordContext";
import { useRecordForm } from "../../hooks/useRecordForm";
import { useSaveAction } from "../../hooks/useSaveAction";
import { useSession } from "../../hooks/useSession";
import { deleteTask, updateTask } from "../../services/tasks";
import ActionButton from "../common/ActionButton";
import ConfirmSheet from "../common/ConfirmSheet";
import RecordFormPage from "../form/RecordFormPage";
import TaskFields from "./TaskFields";
import TaskSummaryCard from "./TaskSummaryCard";

const EditTaskForm = ({ task, caseSummary, onClose }) => {
  const session = useSession();
  const runSave = useSaveAction();
  const [isConfirmOpen, setIsConfirmOpen] = useState(false);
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

  const confirmDeletion = async () => {
    setIsConfirmOpen(false);
    if (await runSave(() => deleteTask(session, task))) onClose();
  };

  return (
    <RecordFormPage form={form}>
      <TaskSummaryCard task={task} caseSummary={caseSummary} />
      <TaskFields form={form} />
      <ActionButton
        variant="text"
        color="error"
        icon="trash-can-outline"
        label="Delete task"
        onPress={() => setIsConfirmOpen(true)}
      />
      <ConfirmSheet
        isOpen={isConfirmOpen}
        title="Delete this task?"
        message={`“${task.title}” will be removed for everyone.`}
        confirmLabel="Delete"
        isDestructive
        onConfirm={confirmDeletion}
        onClose={() => setIsConfirmOpen(false)}
      />
    </RecordFormPage>
  );
};

export default EditTaskForm;
