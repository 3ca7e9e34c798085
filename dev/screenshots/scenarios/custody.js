import { getTagPath } from "../../../domain/custody/tags.js";
import { createSteps } from "../featureSteps.js";

const captureScan = async ({ page, capture }, { press, scanTag, fill, waitForText }) => {
  await press("Scan", "tab");
  await waitForText("Hold a tag inside the frame");
  await capture("custody-scan");
  await scanTag("FH-00123");
  await press("Preparation room", "radio");
  await capture("custody-scan-result");
  await press("Close");
  await press("Enter code");
  await fill("Tag code", "fh-00124");
  await capture("custody-enter-code");
  await press("Find tag");
  await waitForText("Description");
  await capture("custody-scan-item");
  await press("Release");
  await press("Record release");
  await capture("custody-release");
  await press("Close");
  await scanTag("FH-00119");
  await waitForText("Check in at…");
  await capture("custody-scan-long-name");
  await press("More");
  await page.getByRole("combobox", { name: "Check in at…" }).selectOption("Other…");
  await fill("Other location", "St. Brendan’s Church");
  await capture("custody-scan-other-location");
  await press("Close");
  await scanTag("FH-00108");
  await waitForText("Released to Annette Dubois");
  await capture("custody-scan-released");
  await press("Close");
};

const captureTracking = async ({ capture }, { press, scanTag, fill, waitForText }) => {
  await press("In our care");
  await waitForText("2 people named Greene");
  await capture("custody-in-our-care");
  await press(/Margaret O’Neill/);
  await waitForText("Identity verified");
  await capture("custody-tracking");

  await press("Verify identity");
  await capture("custody-verify");
  await scanTag("FH-00119");
  await waitForText("Not a match");
  await capture("custody-verify-mismatch");
  await press("Scan again");
  await scanTag("FH-00123");
  await waitForText(/^Match$/);
  await capture("custody-verify-match");
  await press("Done");
  await press("Print");
  await capture("custody-print");
  await press("Close");

  await press(/Transfer van to Cooler A/);
  await capture("custody-entry");
  await press("Void this entry");
  await fill("Reason", "Scanned at the wrong cooler");
  await capture("custody-void");
  await press("Void entry");
  await waitForText(/^Voided$/);
  await capture("custody-tracking-voided");
};

const captureCremation = async ({ capture }, { press, scanTag, waitForText }) => {
  await press("Send to cremation");
  await waitForText("1. Identity");
  await capture("custody-cremation");
  await press("Scan the decedent’s tag");
  await scanTag("FH-00117");
  await press("Send to cremation");
  await capture("custody-cremation-errors");
  await press("Scan the decedent’s tag");
  await scanTag("FH-00123");
  await press("Removed", "radio");
  for (const name of [/Authorisation/, /Permit/, /Belongings/]) await press(name, "checkbox");
  await press("In-house", "radio");
  await capture("custody-cremation-complete");
  await press("Send to cremation");
  await press("Receive cremated remains");
  await capture("custody-remains");
  await press("Generate a code");
  await waitForText("The tag must show exactly this code.");
  await capture("custody-remains-code");
  await press("Close");
  await press("Back");
  await press("Back");
};

const captureConflict = async (
  { page, capture, setOffline, admin },
  { press, scanTag, waitForText },
) => {
  await setOffline(true);
  await scanTag("FH-00130");
  await waitForText("This tag is not assigned");
  await capture("custody-scan-unknown");
  await press("Assign to case");
  await press(/Ruth Takahashi/);
  await capture("custody-assign");
  await press("Assign tag");
  await waitForText("Tag FH-00130 assigned");

  const otherTag = await admin.firestore.doc(getTagPath("alder-creek", "FH-00119")).get();
  await admin.firestore
    .doc(getTagPath("alder-creek", "FH-00130"))
    .set({ ...otherTag.data(), code: "FH-00130" });
  await setOffline(false);
  await waitForText("was assigned twice");
  await page.getByText("Tag FH-00130 assigned").waitFor({ state: "hidden" });
  await capture("custody-conflict");
  await press("Discard");
  await capture("custody-conflict-discard");
  await press("Cancel");
  await press("Use a new tag");
  await press("Generate a code");
  await capture("custody-conflict-new-tag");
  await press("Close");
  await press("Close");
  await capture("custody-scan-conflict");
};

export default async (context) => {
  const { page, capture, signIn } = context;
  const steps = createSteps(page);
  await signIn();
  for (const captureFeature of [captureScan, captureTracking, captureCremation, captureConflict]) {
    await captureFeature(context, steps);
  }

  await steps.press("Cases", "tab");
  await page.evaluate(() => globalThis.laurelDev.camera.setPermission("blocked"));
  await steps.press("Scan", "tab");
  await steps.waitForText("Camera access is off");
  await capture("custody-camera-denied");
  await steps.press("Cases", "tab");
  await steps.press(/^Ruth Takahashi/);
  await steps.press("Tracking", "tab");
  await steps.waitForText("No tags yet");
  await capture("custody-tracking-conflict");
  await steps.press("Assign tag");
  await steps.press("An item", "radio");
  await capture("custody-assign-item");
};
