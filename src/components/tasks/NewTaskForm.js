import { useMemo } from "react";

import { NEW_TASK_VALUES, newTaskFormRecord } from "../../../domain/task";
import { useOrganisation } from "../../hooks/useOrganisation";
import { useRecordContext } from "../../hooks/useRecordContext";
import { useRecordForm } from "../../hooks/useRecordForm";
import { useSession } from "../../hooks/useSession";
import { createTask } from "../../services/tasks";
import { showToast } from "../common/showToast";
import RecordFormPage from "../form/RecordFormPage";
import TaskFields from "./TaskFields";

const NewTaskForm = ({ caseId, onClose }) => {
  const session = useSession();
  const orgId = useOrganisation().id;
  const initialValues = useMemo(
    () => ({ ...NEW_TASK_VALUES, caseId, assigneeId: session.userId }),
    [caseId, session],
  );
  const form = useRecordForm({
    record: newTaskFormRecord,
    values: initialValues,
    draftKey: `newTask/${caseId ?? orgId}`,
    context: useRecordContext(),
    onSave: async ({ values }) => {
      await createTask(session, { orgId, ...values });
      showToast({ tone: "success", title: "Task added" });
      onClose();
    },
  });

  return (
    <RecordFormPage form={form} saveLabel="Add task" focusField="title">
      <TaskFields form={form} />
    </RecordFormPage>
  );
};

export default NewTaskForm;
