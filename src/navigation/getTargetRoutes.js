/**
 * The `navigate` calls, in order, that open a notification's `targetPath` (domain/targetPath.js).
 * A path that this version does not know opens the inbox.
 */
export const getTargetRoutes = (targetPath) => {
  const [collection, id, tab = "overview"] = String(targetPath).split("/");
  if (collection === "cases" && id) return [{ name: "Case", params: { caseId: id, screen: tab } }];
  if (collection === "tasks" && id) {
    return [
      { name: "Main", params: { screen: "Tasks", params: { segment: "mine" } } },
      { name: "EditTask", params: { taskId: id } },
    ];
  }
  return [{ name: "Main", params: { screen: "Notifications" } }];
};
