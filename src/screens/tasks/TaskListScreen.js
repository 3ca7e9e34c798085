const TaskListScreen = () => null;

export default TaskListScreen;
