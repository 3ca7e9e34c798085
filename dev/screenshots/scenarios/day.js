// One case from first call to closing, worked on a shared phone by a director and removal staff.
import { randomUUID } from "node:crypto";

import { storeInboundMessage } from "../../../functions/src/portal/inboundMessage.js";
import { createSteps } from "../featureSteps.js";

const signOut = async ({ press }) => {
  await press("Settings", "tab");
  await press("Sign out");
  await press("Sign out");
};

const takeFirstCall = async (context, steps) => {
  const { capture, setOffline, signIn } = context;
  const { press, fill, waitForText } = steps;
  await signIn("owen");
  await waitForText("Margaret O’Neill");
  await setOffline(true);
  await press("New case");
  await press("Cremation", "radio");
  await fill("First name", "Harold");
  await fill("Last name", "Brandvold");
  await fill("Place of death", "Home");
  await press(/^First call and care alerts/);
  await fill("Caller", "Ingrid Brandvold");
  await fill("Caller’s phone", "(312) 555-0177");
  await fill("Relationship or role", "Wife");
  await press("The caller is family", "switch");
  await fill("Removal address: Street", "418 Larch Road");
  await fill("Access notes", "Side door, six steps");
  await press(/^Pacemaker or implant/);
  await press("Yes", "radio");
  await press("Create case");
  await waitForText("Still a draft");
  await capture("day-01-first-call");

  await press("Case actions");
  await press("Tag a coworker");
  await press(/^Coworkers/);
  await press(/^Luis Ortega/, "checkbox");
  await press("Done");
  await fill("Message", "Removal at 418 Larch Road. Can you leave now?");
  await capture("day-02-tag-coworker");
  await press("Send");
  await setOffline(false);
  await waitForText("Tagged Luis Ortega");
  await steps.waitForRemoval(/Waiting to sync/);
  await press("Back");
};

const makeRemoval = async (context, steps) => {
  const { capture, setOffline } = context;
  const { press, fill, scanTag, waitForText } = steps;
  await signOut(steps);
  await context.signIn("luis");
  await press(/^Notifications/, "tab");
  await waitForText("Can you leave now?");
  await capture("day-03-notification");
  await press(/Can you leave now/);
  await press("Overview", "tab");
  await waitForText("Side door, six steps");
  await setOffline(true);
  await capture("day-04-removal");
  await press("Assign tag");
  await press("Scan tag");
  await scanTag("FH-00200");
  await waitForText("The tag must show exactly this code.");
  await capture("day-05-assign");
  await press("Assign tag");
  await waitForText("Tag FH-00200 assigned");
  await capture("day-06-tagged");

  await press("Tracking", "tab");
  await press("Add to tracking");
  await press("Scan tag");
  await scanTag("FH-00201");
  await fill("Item", "Steel watch");
  await press("Transfer van", "radio");
  await capture("day-07-item");
  await press("Assign tag");
  await press("Back");
  await press("Scan", "tab");
  await scanTag("FH-00200");
  await press("Cooler B", "radio");
  await capture("day-08-scan");
  await press("Check in at Cooler B");
  await waitForText("Checked in at Cooler B");
  await capture("day-09-checked-in");
  await setOffline(false);
  await press("Cases", "tab");
  await context.page.getByRole("button", { name: /^Sync: Everything/ }).waitFor();
};

const receiveFamilyMessage = async ({ firestore }) => {
  const { docs } = await firestore.collection("cases").where("lastName", "==", "Brandvold").get();
  const sentAt = Date.now();
  const message = {
    id: randomUUID(),
    caseId: docs[0].id,
    senderName: "Ingrid Brandvold",
    body: "May we bring his fishing hat?",
    sentAt,
  };
  await storeInboundMessage(firestore, message, sentAt);
};

const makeArrangements = async (context, steps) => {
  const { capture, admin } = context;
  const { press, fill, waitForText, openCase } = steps;
  await signOut(steps);
  // Quick unlock is offered only at a first sign-in.
  await context.submitSignIn("owen");
  await openCase("Brandvold");
  await press("Add Date of death");
  await fill("Date of death", new Date(Date.now() - 86_400_000).toISOString().slice(0, 10));
  await fill("Date of birth", "May 4, 1938");
  await press("Save");
  await waitForText(/^Active$/);
  await capture("day-10-active");

  await press(/^Service/);
  await press("Add service details");
  await fill("Location", "Chapel");
  await fill("Officiant", "Pastor Lund");
  await capture("day-11-service-form");
  await press("Save");
  await waitForText("Service notes");
  await capture("day-12-service");

  await press("Notes", "tab");
  await fill("New note", "Ingrid would like the watch back before the service.");
  await press("Add note");
  await press("Tasks", "tab");
  await press("Done: Meet with the family", "checkbox");
  await waitForText("Task done");
  await capture("day-13-tasks");

  await receiveFamilyMessage(admin);
  await press("Family");
  await waitForText("fishing hat");
  await capture("day-14-message");
  await fill("Reply to the family", "Of course. Bring it on Tuesday.");
  await press("Send");
  await waitForText(/· Sent$/);
  await capture("day-15-reply");
};

const releaseToFamily = async ({ press }, tagName) => {
  await press(tagName);
  await press("Release");
  await press("Choose Released to from the family");
  await press(/^Ingrid/, "radio");
  await press("Record release");
};

const cremateAndClose = async ({ capture }, steps) => {
  const { press, fill, scanTag, waitForText } = steps;
  await press("Tracking", "tab");
  await press("Record the disposition");
  await press("Cremation", "radio");
  await capture("day-16-disposition");
  await press("Save");
  await press("Send to cremation");
  await press("Scan the decedent’s tag");
  await scanTag("FH-00200");
  await press("Removed", "radio");
  for (const name of [/Authorisation/, /Permit/, /Belongings/]) await press(name, "checkbox");
  await press("Send to cremation");
  await waitForText("Receive cremated remains");
  await capture("day-17-sent");
  await press("Receive cremated remains");
  await press("Generate a code");
  await fill("Disc number", "20431");
  await fill("Container", "Walnut urn");
  await press("Urn room", "radio");
  await capture("day-18-remains");
  await press("Receive remains");
  await waitForText("Cremated remains received");
  await capture("day-19-received");

  await releaseToFamily(steps, /^Cremated remains ·/);
  await releaseToFamily(steps, /^Steel watch ·/);
  await waitForText("Steel watch released");
  await capture("day-20-released");
  await press("Overview", "tab");
  await press("Case actions");
  await press("Close case");
  await waitForText("Close this case?");
  await capture("day-21-close");
  await press("Close case");
  await waitForText(/^Closed$/);
  await capture("day-22-closed");
  await press(/^History/);
  await waitForText(/^Today$/);
  await capture("day-23-history");
};

export default async (context) => {
  const steps = createSteps(context.page);
  for (const runStage of [takeFirstCall, makeRemoval, makeArrangements, cremateAndClose]) {
    await runStage(context, steps);
  }
};
