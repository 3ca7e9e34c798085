import { getTestPorts } from "../../dev/environment.js";
import { HOST } from "../../dev/ports.js";
import { createTeam } from "../support/mutations.js";
import { openDevice, signIn } from "./support/index.js";

/** Opens one case on a phone and, beside it, on the page of the stand-in `standInName`. */
const openCaseOnBoth = async (standInName) => {
  const { director } = await createTeam();
  const caseId = await director.createCase();
  const { context, page, errors } = await openDevice();
  await signIn(page, director);
  await page.getByRole("button", { name: /^Margaret O’Neill/ }).click();

  const standIn = await context.newPage();
  await standIn.goto(`http://${HOST}:${getTestPorts()[standInName]}/?case=${caseId}`);
  await standIn.getByRole("heading", { name: "Margaret O’Neill" }).waitFor();
  return { app: page, standIn, errors };
};

test("a message from the portal page reaches the app, and the reply returns, both as text", async () => {
  const question = "May we bring <b>photos</b>?";
  const reply = "Yes, <i>as many</i> as you like.";
  const { app, standIn: portal, errors } = await openCaseOnBoth("portal");

  await portal.getByRole("textbox", { name: "Message" }).fill(question);
  await portal.getByRole("button", { name: "Send" }).click();
  await app.getByRole("button", { name: "Family", exact: true }).click();
  await app.getByText(question).waitFor();
  await app.getByLabel("Reply to the family").fill(reply);
  await app.getByRole("button", { name: "Send" }).click();
  await app.getByText(/· Sent$/).waitFor();

  const thread = portal.getByRole("list", { name: "Messages" });
  await thread.getByText(reply).waitFor();
  expect(await thread.getByRole("listitem").allTextContents()).toEqual([
    expect.stringContaining(`${question}Claire O’Neill`),
    expect.stringContaining(`${reply}Dana Whitlock`),
  ]);
  expect(errors).toEqual([]);
});

test("an edit on the office page shows there and in the app", async () => {
  const { app, standIn: office, errors } = await openCaseOnBoth("office");
  await app.getByRole("tab", { name: "Vitals" }).click();

  await office.getByLabel("Field").selectOption("placeOfDeath");
  await office.getByLabel("Value").fill("Mercy Hospice");
  await office.getByRole("button", { name: "Save" }).click();

  await office.getByRole("definition").getByText("Mercy Hospice").waitFor();
  await app.getByText("Mercy Hospice").filter({ visible: true }).last().waitFor();
  expect(errors).toEqual([]);
});
