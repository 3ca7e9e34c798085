// The screens that the README and the user guide show, side by side, in docs/images.
import { createSteps } from "../featureSteps.js";

export default async ({ page, capture, signIn, admin }) => {
  const { press, fill, scanTag, waitForText } = createSteps(page);
  const captureWithText = async (text, name) => {
    await waitForText(text);
    await capture(`guide-${name}`);
  };

  await admin.firestore.doc("cases/samuel-adeyemi").update({ disposition: null });
  await signIn("dana");
  await page.getByText("Alder Creek Funeral Home").click();
  await press("Not now");
  await waitForText("Pinned");
  await page.getByRole("button", { name: /^Sync: Everything/ }).waitFor();
  await capture("guide-cases");

  await press(/^Margaret O’Neill/);
  await captureWithText("Latest note", "overview");
  await press("Family", "tab");
  await captureWithText("Not delivered", "family");
  await press("Notes", "tab");
  await captureWithText("Shared with family", "notes");
  await press("Tracking", "tab");
  await captureWithText("Identity verified", "tracking");
  await press("Send to cremation");
  await press("Scan the decedent’s tag");
  await scanTag("FH-00123");
  await press("Removed", "radio");
  await captureWithText(/^Match$/, "checklist");
  await press("Close");
  await press("Back");

  await press(/^Samuel Adeyemi/);
  await press("Tracking", "tab");
  await press("Record the disposition");
  await captureWithText("What has the family chosen?", "disposition");
  await press("Close");
  await press("Back");

  await press("Tasks", "tab");
  await captureWithText("Confirm organist", "tasks");
  await press("Scan", "tab");
  await scanTag("FH-00123");
  // A real click would scroll the row of chips while the sheet rises.
  await page.getByRole("radio", { name: "Transfer van" }).dispatchEvent("click");
  await capture("guide-scan");
  await press("Close");
  await scanTag("FH-00130");
  await press("Assign to case");
  await press(/Ruth Takahashi/);
  await captureWithText("The tag is on", "assign");
  await press("Close");
  await press("In our care");
  await captureWithText("2 people named Greene", "in-our-care");
  await press("Back");

  await press("Cases", "tab");
  await press("New case");
  await press("Cremation", "radio");
  await fill("First name", "Harold");
  await fill("Last name", "Brandvold");
  await capture("guide-new-case");
};
