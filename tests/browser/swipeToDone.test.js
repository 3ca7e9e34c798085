import { waitUntil } from "../support/backend.js";
import { createTeam, readServerDocument } from "../support/mutations.js";
import { openDevice, signIn } from "./support/index.js";
import { swipeLeft } from "./support/swipeLeft.js";

test("swiping a task completes it", async () => {
  const { orgId, director } = await createTeam();
  await director.apply({
    mutationType: "createTask",
    documentId: "van",
    changedFields: { title: "Restock the van", assigneeId: director.id },
  });
  const { page } = await openDevice();
  await signIn(page, director);
  await page.getByRole("tab", { name: "Tasks" }).click();

  await swipeLeft(page, page.getByText("Restock the van"));

  await page.getByRole("checkbox", { name: "Done: Restock the van", checked: true }).waitFor();
  const path = `organisations/${orgId}/tasks/van`;
  await waitUntil(async () => (await readServerDocument(path)).status === "done");
  expect(await page.getByRole("button", { name: "Undo" }).count()).toBe(1);
});
