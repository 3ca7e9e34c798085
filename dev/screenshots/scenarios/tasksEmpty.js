export default async ({ page, capture, signIn }) => {
  await signIn("nora");
  await page.getByRole("tab", { name: "Tasks" }).click();
  await page.getByText("Nothing is assigned to you").waitFor();
  await capture("tasks-mine-empty");

  await page.getByRole("tab", { name: "All tasks" }).click();
  await page.getByText("No tasks yet").waitFor();
  await capture("tasks-all-empty");

  await page.getByRole("tab", { name: "Notifications" }).click();
  await page.getByText("No notifications").waitFor();
  await capture("notifications-empty");
};
