import { FieldValue } from "firebase-admin/firestore";

const LONG_NAME = "Alexandria Featherstonehaugh-Cholmondeley";
const LONG_NOTE = "The family would like the hymns printed in full in the order of service. ";

export default async ({ page, capture, signIn, setOffline, admin }) => {
  const pressButton = (name) => page.getByRole("button", { name, exact: true }).first().click();
  const selectTab = (name) => page.getByRole("tab", { name }).click();
  const getInput = (label) => page.getByLabel(label, { exact: true }).last();
  const captureWithText = async (text, name) => {
    await page.getByText(text).filter({ visible: true }).last().waitFor();
    await capture(name);
  };
  const chooseNoteAction = async (name) => {
    await pressButton(/^Options for your note/);
    await pressButton(name);
  };

  const member = admin.firestore.doc("organisations/alder-creek/members/alexandria");
  await member.set({
    orgId: "alder-creek",
    displayName: LONG_NAME,
    role: "director",
    isActive: true,
    version: 1,
    updatedAt: FieldValue.serverTimestamp(),
  });

  await signIn("luis");
  await pressButton(/^Margaret O’Neill/);
  await selectTab("Service Details");
  await captureWithText("Father Michael Byrne", "service");
  await pressButton("Edit service details");
  await captureWithText("Service date", "service-form");
  await getInput("Notes").fill("Pallbearers meet at ten. @");
  await captureWithText("Funeral director", "service-form-picker");
  await pressButton("Close");

  await selectTab("Notes");
  await captureWithText("Shared with family", "notes");
  await getInput("New note").pressSequentially("Could @");
  await captureWithText("Funeral director", "notes-picker");
  await pressButton(/^Mention Alexandria/);
  await page.keyboard.type("call the florist?");
  await captureWithText(/^Mentions/, "notes-composer");

  await setOffline(true);
  await pressButton("Add note");
  await captureWithText(/· Waiting to sync/, "notes-offline");
  await setOffline(false);

  await getInput("New note").fill(LONG_NOTE.repeat(140));
  await captureWithText("The limit is", "notes-over-limit");
  await getInput("New note").fill(LONG_NOTE.repeat(12));
  await page.getByRole("checkbox", { name: "Share with family" }).click();
  await pressButton("Add note");
  await captureWithText("Show the whole note", "notes-long");

  await pressButton(/^Options for your note/);
  await captureWithText("Edit note", "notes-actions");
  await pressButton(/^Edit note/);
  await captureWithText("They will see this change", "notes-edit");
  await pressButton("Close");
  await chooseNoteAction(/^Stop sharing/);
  await chooseNoteAction(/^Add to note/);
  await captureWithText("Your note so far", "notes-append");
  await pressButton("Close");
  await chooseNoteAction(/^Share with family/);
  await captureWithText("Share this note?", "notes-share");
  await pressButton("Cancel");

  await pressButton("Case actions");
  await pressButton("Tag a coworker");
  await pressButton("Send");
  await captureWithText("Write a message", "notes-tag");
  await pressButton(/^Coworkers/);
  await page.getByRole("checkbox", { name: /^Priya Raman/ }).click();
  await capture("notes-tag-coworkers");
  await pressButton("Done");
  await pressButton("Close");

  await pressButton("Back");
  await pressButton(/^Eleanor Kowalski/);
  await selectTab("Notes");
  await captureWithText("Notes are for the team", "notes-empty");
  await selectTab("Service Details");
  await captureWithText("No service arranged yet", "service-empty");

  await selectTab("Notes");
  await getInput("New note").pressSequentially("Ordered by @alex");
  await pressButton(/^Mention Alexandria/);
  await member.delete();
  await pressButton("Add note");
  await captureWithText(/^Not sent$/, "notes-failed");

  await pressButton("Back");
  await getInput("Search name or case number").fill("Whitaker");
  await pressButton(/^Frances Whitaker/);
  await selectTab("Notes");
  await captureWithText("Flowers went to", "notes-closed");
};
