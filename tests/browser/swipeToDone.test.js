import { waitUntil } from "../support/backend.js";
import { createTeam, readServerDocument } from "../support/mutations.js";
import { openDevice, signIn } from "./support/index.js";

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
  const { x, y } = await page.getByText("Restock the van").boundingBox();

  await page.mouse.move(x + 200, y);
  await page.mouse.down();
  await page.mouse.move(x, y, { steps: 10 });
  await page.mouse.up();

  await page.getByRole("checkbox", { name: "Done: Restock the van", checked: true }).waitFor();
  const path = `organisations/${orgId}/tasks/van`;
  await waitUntil(async () => (await readServerDocument(path)).status === "done");
  expect(await page.getByRole("button", { name: "Undo" }).count()).toBe(1);
});
