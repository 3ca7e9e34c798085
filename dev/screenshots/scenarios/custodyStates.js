// The custody states that need a blank disposition, a closed case, another author or no camera.
import { getTagPath } from "../../../domain/custody/tags.js";
import { createSteps } from "../featureSteps.js";

const UNCACHED_CASE_CODE = "FH-00140";

const changeSeed = async ({ firestore }) => {
  await firestore.doc("cases/samuel-adeyemi").update({ disposition: null });
  await firestore.doc("cases/samuel-adeyemi/demographics/main").update({ disposition: null });
  await firestore.doc("cases/arthur-lindqvist").update({ disposition: null, status: "closed" });
  const tag = await firestore.doc(getTagPath("alder-creek", "FH-00124")).get();
  await firestore
    .doc(getTagPath("alder-creek", UNCACHED_CASE_CODE))
    .set({ ...tag.data(), code: UNCACHED_CASE_CODE, caseId: "uncached" });
};

const openTracking = async ({ openCase, press }, name) => {
  await openCase(name);
  await press("Tracking", "tab");
};

const captureDisposition = async ({ capture }, steps) => {
  const { press, waitForText } = steps;
  await openTracking(steps, "Samuel");
  await waitForText("Record the disposition");
  await capture("custody-tracking-disposition");
  await press(/^Decedent/);
  await press("Check in");
  await capture("custody-tag-in-case");
  await press("Release");
  await waitForText("What has the family chosen?");
  await capture("custody-disposition");
  await press("Burial", "radio");
  await press("Save and continue");
  await waitForText("Record release");
  await press("Close");
  await press(/^Decedent/);
  await press("Crematory", "radio");
  await press("Continue to cremation checklist");
  await waitForText("Do not cremate");
  await capture("custody-cremation-refused");
  await press("Go back");
  await press("Back");
};

const captureTracking = async ({ capture }, steps) => {
  const { press, waitForText } = steps;
  await openTracking(steps, "Margaret");
  await press(/^Identity verified/);
  await capture("custody-entry-other-author");
  await press("Close");
  await press("Back");

  await openTracking(steps, "Ruth");
  await waitForText("No tags yet");
  await capture("custody-tracking-empty");
  await press("Add to tracking");
  await capture("custody-add");
  await press("Close");
  await press("Back");

  await openTracking(steps, "Raymond");
  await waitForText("Chain of custody");
  await capture("custody-tracking-closed");
  await press("Back");
};

const captureScan = async ({ page, capture }, { press, scanTag, waitForText }) => {
  await press("Scan", "tab");
  await scanTag("FH-00118");
  await press("Release");
  await waitForText("This case is closed");
  await capture("custody-disposition-closed");
  await press("Go back");
  await scanTag(UNCACHED_CASE_CODE);
  await waitForText("Case not on this phone yet");
  await capture("custody-scan-uncached");
  await press("Close");
  await page.evaluate(() => globalThis.laurelDev.camera.emitError(new Error("Camera in use")));
  await waitForText("The camera did not start");
  await press("Find tag");
  await capture("custody-camera-failed");
};

export default async (context) => {
  const steps = createSteps(context.page);
  await changeSeed(context.admin);
  await context.signIn("luis");
  for (const captureStates of [captureDisposition, captureTracking, captureScan]) {
    await captureStates(context, steps);
  }
};
