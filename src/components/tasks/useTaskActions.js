import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";

import { isTaskDone } from "../../../domain/task";
import { useAdapters } from "../../hooks/useAdapters";
import { useSaveAction } from "../../hooks/useSaveAction";
import { setTaskStatus } from "../../services/tasks";
import { showToast } from "../common/showToast";

/** `toggleTask` completes or reopens a task, offers Undo, and resolves with whether it saved. */
const useTaskActions = () => {
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const runSave = useSaveAction();

  return useMemo(() => {
    const saveStatus = (task, status) => runSave((session) => setTaskStatus(session, task, status));

    const toggleTask = async (task) => {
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

    const openTask = ({ id, caseId }) => navigation.navigate("EditTask", { taskId: id, caseId });

    return { toggleTask, openTask };
  }, [navigation, haptics, runSave]);
};

export default useTaskActions;
