import { useScrollToTop } from "@react-navigation/native";
import { useMemo, useRef } from "react";
import { StyleSheet } from "react-native";
import Animated, { FadeOut, LinearTransition } from "react-native-reanimated";

import { getMemberName } from "../../../domain/memberName";
import { formatRelativeDay } from "../../../domain/relativeDay";
import { isTaskDone } from "../../../domain/task";
import { formatTaskDue, groupTasks, isTaskOverdue } from "../../../domain/taskSchedule";
import { spacing } from "../../constants/theme";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useMembers } from "../../hooks/useMembers";
import { useOrganisation } from "../../hooks/useOrganisation";
import SectionLabel from "../common/SectionLabel";
import useListContentStyle from "../common/useListContentStyle";
import { useIsRowStacked } from "../lists/useIsRowStacked";
import TaskRow from "./TaskRow";
import useTaskActions from "./useTaskActions";

const toListItems = (groups) =>
  groups.flatMap((group) => [
    { key: group.id, group },
    ...group.tasks.map((task, index) => ({
      // With the group in its key, a finished row leaves instead of travelling down to Done.
      key: `${group.id}/${task.path}`,
      task,
      isFirst: index === 0,
      isLast: index === group.tasks.length - 1,
    })),
  ]);

const formatSubject = ({ caseId, caseName }) => (caseId ? caseName : "General");

// A task that nobody had taken is credited to whoever completed it.
const formatAssignee = ({ assigneeId, completedBy }, members) => {
  const userId = assigneeId ?? completedBy;
  return userId ? getMemberName(members, userId) : "Unassigned";
};

const formatTaskDate = (task, now, timeZone) => {
  if (isTaskDone(task)) {
    return task.completedAt && formatRelativeDay(task.completedAt, now, timeZone);
  }
  return task.dueAt && formatTaskDue(task.dueAt, now, timeZone);
};

/** `tasks` in their groups. `hasSubjects` names each task's case; `hasAssignees`, its assignee. */
const TaskList = ({
  tasks,
  hasSubjects,
  hasAssignees,
  isReadOnly = false,
  header,
  footer,
  emptyState,
}) => {
  const { timeZone } = useOrganisation();
  const now = useCurrentTime();
  const members = useMembers();
  const isStacked = useIsRowStacked();
  const actions = useTaskActions();
  const contentStyle = useListContentStyle({ hasFloatingAction: !isReadOnly });
  const items = useMemo(
    () => toListItems(groupTasks(tasks, now, timeZone)),
    [tasks, now, timeZone],
  );
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const renderItem = ({ item: { group, task, isFirst, isLast }, index }) =>
    group ? (
      <SectionLabel
        isInList
        color={group.id === "overdue" ? "error" : "textSecondary"}
        style={index === 0 && !header && styles.firstLabel}
      >
        {group.title}
      </SectionLabel>
    ) : (
      <Animated.View exiting={FadeOut}>
        <TaskRow
          task={task}
          subject={hasSubjects ? formatSubject(task) : null}
          assignee={hasAssignees ? formatAssignee(task, members) : null}
          dateText={formatTaskDate(task, now, timeZone)}
          isOverdue={isTaskOverdue(task, now)}
          isFirst={isFirst}
          isLast={isLast}
          isReadOnly={isReadOnly}
          isStacked={isStacked}
          actions={actions}
        />
      </Animated.View>
    );

  return (
    <Animated.FlatList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      // A swipeable row is costly to mount, so few are kept off screen.
      initialNumToRender={12}
      windowSize={5}
      itemLayoutAnimation={LinearTransition}
      skipEnteringExitingAnimations
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      contentContainerStyle={[styles.content, contentStyle]}
    />
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  firstLabel: { paddingTop: spacing.xs },
});

export default TaskList;
