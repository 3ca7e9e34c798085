import { createTeam } from "../support/mutations.js";
import { openDevice, signIn } from "./support/index.js";

const openEmptyList = async (user) => {
  const device = await openDevice();
  await signIn(device.page, user);
  await device.page.getByText("No cases yet").waitFor();
  return device;
};

test("a case created offline arrives on a second device, active and numbered", async () => {
  const { director, staff } = await createTeam();
  const [{ page, setOffline }, receiver] = await Promise.all([director, staff].map(openEmptyList));

  await setOffline(true);
  await page.getByRole("button", { name: "New case" }).click();
  await page.getByRole("radio", { name: "Burial" }).click();
  await page.getByLabel("First name").fill("Ruth");
  await page.getByLabel("Last name").fill("Takahashi");
  await page.getByLabel("Date of death", { exact: true }).fill("January 8, 2025");
  await page.getByRole("button", { name: "Create case" }).click();
  await page.getByRole("tab", { name: "Overview" }).waitFor();
  await page.reload();
  await page.getByRole("button", { name: /^Ruth Takahashi, Waiting to sync, .*Draft$/ }).waitFor();
  await setOffline(false);

  const row = receiver.page.getByRole("button", { name: /^Ruth Takahashi/ });
  expect(await row.getAttribute("aria-label")).toMatch(/^Ruth Takahashi, \d{4}-0001, .*Active/);
  expect(receiver.errors).toEqual([]);
});
