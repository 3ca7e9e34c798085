import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";

import { isTaskDone } from "../../../domain/task";
import { useAdapters } from "../../hooks/useAdapters";
import { useBlockedChanges } from "../../hooks/useQueuedChanges";
import { useSaveAction } from "../../hooks/useSaveAction";
import { findBlockedEdit } from "../../services/queuedChanges";
import { setTaskStatus } from "../../services/tasks";
import { showToast } from "../common/showToast";

/** `toggleTask` completes or reopens a task, offers Undo, and resolves with whether it saved. */
const useTaskActions = () => {
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const runSave = useSaveAction();
  const blockedEntries = useBlockedChanges();

  return useMemo(() => {
    const openTask = ({ id, caseId }) => navigation.navigate("EditTask", { taskId: id, caseId });
    const saveStatus = (task, status) => runSave((session) => setTaskStatus(session, task, status));

    const toggleTask = async (task) => {
      // The form leads to the rejected or conflicting status, which is resolved first.
      if (findBlockedEdit(blockedEntries, task.path, ["status"])) {
        openTask(task);
        return false;
      }
      const status = isTaskDone(task) ? "open" : "done";
      if (!(await saveStatus(task, status))) return false;
      haptics.notifySuccess();
      showToast({
        tone: "success",
        title: isTaskDone(task) ? "Task reopened" : "Task done",
        message: task.title,
        action: { label: "Undo", onPress: () => saveStatus({ ...task, status }, task.status) },
      });
      return true;
    };

    return { toggleTask, openTask };
  }, [navigation, haptics, runSave, blockedEntries]);
};

export default useTaskActions;
