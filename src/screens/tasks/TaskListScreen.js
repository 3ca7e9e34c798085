import { StyleSheet, View } from "react-native";

import ActionButton from "../../components/common/ActionButton";
import EmptyState from "../../components/common/EmptyState";
import FloatingAction from "../../components/common/FloatingAction";
import HeaderBar from "../../components/common/HeaderBar";
import SegmentedControl from "../../components/common/SegmentedControl";
import SkeletonPage from "../../components/common/SkeletonPage";
import ConnectionStrip from "../../components/sync/ConnectionStrip";
import FeedLoader from "../../components/sync/FeedLoader";
import SyncIndicator from "../../components/sync/SyncIndicator";
import TaskList from "../../components/tasks/TaskList";
import { spacing } from "../../constants/theme";
import { useSession } from "../../hooks/useSession";
import { useTaskList } from "../../hooks/useTaskList";

const SEGMENT_OPTIONS = [
  { value: "mine", label: "My tasks" },
  { value: "all", label: "All tasks" },
];

const EMPTY_STATES = {
  mine: {
    title: "Nothing is assigned to you",
    message: "Tasks that nobody has taken yet are under All tasks.",
  },
  all: {
    title: "No tasks yet",
    message: "The tasks of open cases appear here, with general ones such as restocking the van.",
  },
};

const SegmentTasks = ({ segment }) => {
  const { userId } = useSession();
  const { tasks, hasMoreDone, showMoreDone } = useTaskList(segment === "mine" ? userId : null);
  const moreButton = (
    <ActionButton variant="text" label="Show more" onPress={showMoreDone} style={styles.more} />
  );
  return (
    <FeedLoader collection="tasks">
      {tasks ? (
        <TaskList
          tasks={tasks}
          hasSubjects
          hasAssignees={segment === "all"}
          footer={hasMoreDone ? moreButton : null}
          emptyState={<EmptyState icon="check-circle-outline" {...EMPTY_STATES[segment]} />}
        />
      ) : (
        <SkeletonPage />
      )}
    </FeedLoader>
  );
};

const TaskListScreen = ({ navigation, route }) => {
  const segment = route.params?.segment ?? "mine";
  const selectSegment = (value) => navigation.setParams({ segment: value });

  return (
    <View style={styles.screen}>
      <HeaderBar title="Tasks" actions={<SyncIndicator />}>
        <SegmentedControl options={SEGMENT_OPTIONS} value={segment} onChange={selectSegment} />
      </HeaderBar>
      <ConnectionStrip />
      <SegmentTasks key={segment} segment={segment} />
      <FloatingAction label="New task" onPress={() => navigation.navigate("EditTask", {})} />
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  more: { marginTop: spacing.sm, alignSelf: "center" },
});

export default TaskListScreen;
