import { swipeLeft } from "../../../tests/browser/support/swipeLeft.js";
import { createSteps } from "../featureSteps.js";

export default async ({ page, capture, signIn, setOffline }) => {
  const { press } = createSteps(page);

  await signIn("dana");
  await page.getByText("Alder Creek Funeral Home").click();
  await page.getByRole("button", { name: "Not now" }).click();
  await page.getByRole("tab", { name: "Tasks" }).click();
  await page.getByText("Confirm organist").waitFor();
  await capture("tasks-mine");

  const swipedRow = page.getByText("Restock the transfer van");
  // The rows are still moving back from the last variant's layout. A trial click waits for that.
  await swipedRow.click({ trial: true });
  await swipeLeft(page, swipedRow);
  await page.getByText("Task done").waitFor();
  await capture("tasks-swiped");
  await page.getByText("Task done").waitFor({ state: "hidden" });

  await press("All tasks", "tab");
  await capture("tasks-all");

  await press("New task");
  await capture("tasks-new");
  await press("Add task");
  await page.getByText("Enter what needs to be done").waitFor();
  await press("Tomorrow", "checkbox");
  await capture("tasks-new-error");
  await press(/^Case/);
  await capture("tasks-new-case");
  await page.getByText("María Guadalupe de la Cruz-Ng").last().click();
  await press(/^Assigned to/);
  await capture("tasks-new-assignee");
  await press(/^Priya Raman/, "radio");
  await page.getByLabel("Task", { exact: true }).fill("Confirm the interpreter for the visitation");
  await press("Add task");

  await press("My tasks", "tab");
  await page.getByText("Get cremation permit").first().click();
  await page.getByRole("button", { name: "Save" }).waitFor();
  await capture("tasks-edit");
  await press("Delete task");
  await capture("tasks-delete");
  await press("Cancel");
  await press(/Margaret O’Neill/);
  await page.getByText("5 of 9 done").waitFor();
  await capture("tasks-case");
  await press("Overview", "tab");
  await page.getByText("Next tasks").evaluate((element) => element.scrollIntoView());
  await capture("tasks-next");

  await press("Back");
  await press("Close");
  await page.getByRole("tab", { name: "Cases" }).click();
  await page.getByPlaceholder("Search name or case number").fill("Whitaker");
  await page.getByText("Frances Whitaker").click();
  await press("Tasks", "tab");
  await page.getByText("6 of 6 done").waitFor();
  await capture("tasks-closed-case");

  await press("Back");
  await page.getByRole("tab", { name: "Tasks", exact: true }).click();
  await press("All tasks", "tab");
  await setOffline(true);
  await page
    .getByText(/^Offline/)
    .last()
    .waitFor();
  await capture("tasks-offline");
};
