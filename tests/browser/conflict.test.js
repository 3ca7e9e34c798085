import { createTeam } from "../support/mutations.js";
import { openDevice, signIn } from "./support/index.js";

const openVitals = async (user) => {
  const device = await openDevice();
  await signIn(device.page, user);
  await device.page.getByRole("button", { name: /^Margaret O’Neill/ }).click();
  await device.page.getByRole("tab", { name: "Vitals" }).click();
  await device.page.getByRole("button", { name: "Edit vitals" }).click();
  return device.page;
};

const getPlaceInput = (page) => page.getByLabel("Place of death", { exact: true });
const pressButton = (page, name) => page.getByRole("button", { name, exact: true }).click();

test("the value chosen in a conflict reaches the other device", async () => {
  const { director, staff } = await createTeam();
  await director.createCase({ placeOfDeath: "Home" });
  const [firstPage, secondPage] = await Promise.all([staff, director].map(openVitals));
  await getPlaceInput(firstPage).fill("Mercy General");
  await getPlaceInput(secondPage).fill("Mercy Hospice");
  await secondPage.context().setOffline(true);
  await pressButton(secondPage, "Save");
  await pressButton(firstPage, "Save");
  await pressButton(firstPage, "Back");
  await firstPage.getByRole("button", { name: "Sync: Everything is synced" }).waitFor();
  await secondPage.context().setOffline(false);

  await secondPage.getByRole("radio", { name: /Yours.*Mercy Hospice/ }).click();
  await pressButton(secondPage, "Keep selected");

  await firstPage.getByRole("button", { name: /^Margaret O’Neill/ }).click();
  await firstPage.getByRole("tab", { name: "Vitals" }).click();
  expect(await firstPage.getByText(/^Mercy Hospice$/).textContent()).toBe("Mercy Hospice");
});
