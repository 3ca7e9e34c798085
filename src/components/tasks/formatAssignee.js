const formatAssignee = ({ assigneeId }, memberNames) =>
  assigneeId ? (memberNames[assigneeId] ?? "A coworker") : "Unassigned";

export default formatAssignee;
