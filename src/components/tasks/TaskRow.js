import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { isTaskDone } from "../../../domain/task";
import { radius, spacing } from "../../constants/theme";
import AppText from "../common/AppText";
import GroupedRow from "../common/GroupedRow";
import SwipeToDone from "./SwipeToDone";
import TaskCaption from "./TaskCaption";
import TaskCheckbox from "./TaskCheckbox";
import TaskStatusPill from "./TaskStatusPill";

const TaskRow = ({
  task,
  subject,
  assignee,
  dateText,
  isOverdue,
  isFirst,
  isLast,
  isReadOnly,
  isStacked,
  actions,
}) => {
  const isDone = isTaskDone(task);
  const state = (
    <View style={isStacked ? styles.lowerState : styles.sideState}>
      <TaskStatusPill task={task} />
      {Boolean(dateText) && (
        <AppText variant="caption" color={isOverdue ? "error" : "textSecondary"}>
          {dateText}
        </AppText>
      )}
    </View>
  );

  const row = (
    <GroupedRow
      isFirst={isFirst}
      isLast={isLast}
      leading={<TaskCheckbox task={task} isDisabled={isReadOnly} onToggle={actions.toggleTask} />}
      onPress={isReadOnly ? undefined : () => actions.openTask(task)}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText weight="medium" color={isDone ? "textSecondary" : "text"} numberOfLines={3}>
          {task.title}
        </AppText>
        <TaskCaption subject={subject} assignee={assignee} />
        {isStacked && state}
      </View>
      {!isStacked && state}
    </GroupedRow>
  );

  if (isDone || isReadOnly) return row;
  return (
    <SwipeToDone
      // An Undo can arrive before the swiped row has left, and must close it.
      key={task.fieldEdits?.status?.at}
      onDone={() => actions.toggleTask(task)}
      style={[isFirst && styles.first, isLast && styles.last]}
    >
      {row}
    </SwipeToDone>
  );
};

const styles = StyleSheet.create({
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  row: { paddingVertical: 10 },
  text: { flex: 1, gap: 2 },
  sideState: { maxWidth: "45%", alignItems: "flex-end", gap: 2 },
  lowerState: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    marginTop: spacing.xs,
  },
});

export default memo(TaskRow);
