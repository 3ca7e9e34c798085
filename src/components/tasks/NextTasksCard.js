import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import Animated, { FadeOut, LinearTransition } from "react-native-reanimated";

import { isCaseClosed } from "../../../domain/caseStatus";
import { getTaskProgress, isTaskDone } from "../../../domain/task";
import { formatTaskDue, groupTasks, isTaskOverdue } from "../../../domain/taskSchedule";
import { sizes, spacing } from "../../constants/theme";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useCase, useCaseDocuments } from "../../hooks/useDocuments";
import { useOpenCase } from "../../hooks/useOpenCase";
import { useOrganisation } from "../../hooks/useOrganisation";
import AppText from "../common/AppText";
import Card from "../common/Card";
import ListRow from "../common/ListRow";
import { useIsRowStacked } from "../lists/useIsRowStacked";
import TaskCheckbox from "./TaskCheckbox";
import useTaskActions from "./useTaskActions";

const VISIBLE_TASK_COUNT = 3;

const NextTaskRow = ({ task, now, timeZone }) => {
  const { toggleTask, openTask } = useTaskActions();
  const isStacked = useIsRowStacked();
  const isOverdue = isTaskOverdue(task, now);
  return (
    <Animated.View exiting={FadeOut} layout={LinearTransition}>
      <ListRow
        leading={<TaskCheckbox task={task} onToggle={toggleTask} />}
        onPress={() => openTask(task)}
        style={[styles.row, isStacked && styles.stackedRow]}
      >
        <AppText numberOfLines={2} style={!isStacked && styles.title}>
          {task.title}
        </AppText>
        {Boolean(task.dueAt) && (
          <AppText variant="caption" color={isOverdue ? "error" : "textSecondary"}>
            {isOverdue ? "Overdue" : formatTaskDue(task.dueAt, now, timeZone)}
          </AppText>
        )}
      </ListRow>
    </Animated.View>
  );
};

/** The case's earliest unfinished tasks. A closed case has none, so it gets no card. */
const NextTasksCard = ({ caseId }) => {
  const navigation = useNavigation();
  const openCase = useOpenCase();
  const { timeZone } = useOrganisation();
  const now = useCurrentTime();
  const caseSummary = useCase(caseId);
  const tasks = useCaseDocuments(caseId, "tasks");
  if (!caseSummary || !tasks || isCaseClosed(caseSummary)) return null;

  const { totalCount } = getTaskProgress(caseSummary);
  const nextTasks = groupTasks(tasks, now, timeZone)
    .flatMap((group) => group.tasks)
    .filter((task) => !isTaskDone(task))
    .slice(0, VISIBLE_TASK_COUNT);
  const action =
    totalCount > 0
      ? { label: `All ${totalCount}`, onPress: () => openCase(caseId, "tasks") }
      : { label: "Add a task", onPress: () => navigation.navigate("EditTask", { caseId }) };

  if (nextTasks.length === 0) {
    return (
      <Card title="Next tasks" action={action}>
        <AppText color="textSecondary">
          {totalCount > 0 ? "Every task is done." : "No tasks yet."}
        </AppText>
      </Card>
    );
  }
  return (
    <Card title="Next tasks" action={action} hasRows>
      <View style={styles.rows}>
        {nextTasks.map((task) => (
          <NextTaskRow key={task.path} task={task} now={now} timeZone={timeZone} />
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  rows: { paddingBottom: spacing.xs },
  row: { minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
  stackedRow: { flexDirection: "column", alignItems: "stretch", gap: 0 },
  title: { flex: 1 },
});

export default NextTasksCard;
