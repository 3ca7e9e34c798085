import path from "node:path";
import { FieldValue } from "firebase-admin/firestore";

import { getTestPorts } from "../../environment.js";
import { HOST } from "../../ports.js";
import { OUTPUT_DIRECTORY } from "../capture.js";
import { createSteps } from "../featureSteps.js";

const captureStandIn = async (context, name) => {
  const page = await context.newPage();
  await page.setViewportSize({ width: 1000, height: 900 });
  await page.goto(`http://${HOST}:${getTestPorts()[name]}/?case=margaret-oneill`);
  await page.getByRole("heading", { name: "Margaret O’Neill" }).waitFor();
  await page.getByText("The obituary is approved").waitFor();
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `stand-in-${name}.png`) });
  await page.close();
};

export default async ({ page, capture, signIn, setOffline, admin }) => {
  const { press, openCase, waitForText } = createSteps(page);
  const openFamily = async (name) => {
    await openCase(name);
    await press("Family");
  };
  const replyBox = page.getByLabel("Reply to the family");

  await signIn("dana");
  await page.getByText("Alder Creek Funeral Home").click();
  await press("Not now");

  await openFamily("Margaret");
  await waitForText("Not delivered");
  await capture("family-thread");
  await press(/(All \d|Details)$/);
  await waitForText("Bridget Doyle");
  await capture("family-contacts");
  await press("Edit Claire O’Neill");
  await capture("family-contact-edit");
  await press("Remove contact");
  await capture("family-contact-remove");
  await press("Cancel");
  const contacts = await admin.firestore
    .collection("cases/margaret-oneill/family")
    .where("name", "==", "Claire O’Neill")
    .get();
  await contacts.docs[0].ref.update({
    isDeleted: true,
    version: FieldValue.increment(1),
    updatedAt: FieldValue.serverTimestamp(),
  });
  await waitForText("This contact has been removed");
  await capture("family-contact-removed");
  await press("Close");
  await press("Back");
  await press("Back");

  await openFamily("Eleanor");
  await waitForText("Mark as answered");
  await capture("family-waiting");
  await press("Back");

  await openFamily("Ruth");
  await waitForText("No messages yet");
  await capture("family-empty");
  await press("Add a family contact");
  await page.getByLabel("Phone").fill("555");
  await press("Save");
  await waitForText("Enter the contact’s name");
  await capture("family-contact-errors");
  await press("Close");
  await page.getByRole("tab", { name: "Overview" }).click();
  await press(/^Informant/);
  await waitForText("No family contacts");
  await capture("family-contacts-empty");
  await press("Back");
  await press("Back");

  await openFamily("Frances");
  await waitForText("It was our privilege");
  await capture("family-closed");
  await press("Back");

  await openFamily("María");
  await press(/(All \d|Details)$/);
  await capture("family-contacts-long");
  await press("Back");
  await setOffline(true);
  await replyBox.fill("The cars will be ready at half past three.");
  await press("Send");
  await waitForText("Queued");
  await capture("family-offline");
  await replyBox.fill("Thank you for your patience. ".repeat(350));
  await capture("family-too-long");
  await admin.firestore
    .doc("cases/maria-guadalupe-de-la-cruz-ng")
    .update({ status: "closed", version: FieldValue.increment(1) });
  await setOffline(false);
  await waitForText(/· Not accepted$/);
  await capture("family-rejected");

  for (const name of ["portal", "office"]) await captureStandIn(page.context(), name);
};
