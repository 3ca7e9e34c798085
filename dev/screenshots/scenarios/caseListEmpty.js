import { createSteps } from "../featureSteps.js";

export default async ({ page, capture, signIn }) => {
  const { press, fill, waitForText } = createSteps(page);

  await signIn("nora");
  await waitForText("No cases yet");
  await capture("case-list-empty");

  await press("New case");
  await page.getByRole("radio").first().click();
  await fill("Last name", "Lindgren");
  await press("Create case");
  await press("Back");
  await press("0 Services today");
  await waitForText("No services today");
  await capture("today-services-empty");
  await press("Back");
  await press("0 Families waiting");
  await waitForText("No family is waiting");
  await capture("today-families-empty");
};
