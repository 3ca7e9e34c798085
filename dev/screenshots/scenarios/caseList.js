const NAME_WITH_MANY_PARTS = ["María de los Ángeles Guadalupe", "Featherstonehaugh-Cholmondeley"];

export default async ({ page, capture, signIn, setOffline, admin }) => {
  const pressButton = (name, options) =>
    page.getByRole("button", { name, exact: true }).first().click(options);
  const fillField = (label, text) => page.getByLabel(label, { exact: true }).fill(text);
  const captureWithText = async (text, name) => {
    await page.getByText(text).last().waitFor();
    await capture(name);
  };

  await signIn();
  await captureWithText("Pinned", "case-list");
  await pressButton("Show as cards");
  await captureWithText("Pacemaker", "case-list-cards");
  await pressButton("Show as list");

  await pressButton(/^Henri Bélanger/, { delay: 700 });
  await captureWithText("Unpin case", "case-list-actions");
  await pressButton("Close");

  await pressButton("Sort and filter");
  await captureWithText("All types", "case-list-sort");
  await page.getByRole("checkbox", { name: "Pre-need" }).click();
  await pressButton("Done");
  await page.getByRole("checkbox", { name: "Active" }).click();
  await captureWithText("cases in this view", "case-list-empty-filter");
  await pressButton("Sort and filter");
  await page.getByRole("checkbox", { name: "All types" }).click();
  await pressButton("Done");
  await page.getByRole("checkbox", { name: "Active" }).click();

  await fillField("Search name or case number", "grene");
  await captureWithText("Similar cases", "case-list-search");
  await fillField("Search name or case number", "zzzz");
  await captureWithText("No matching cases", "case-list-no-match");
  await pressButton("Clear search");

  await pressButton(/Services? today$/);
  await capture("today-services");
  await pressButton("Back");
  await pressButton(/Famil(y|ies) waiting$/);
  await capture("today-families");
  await pressButton("Back");

  await setOffline(true);
  await pressButton("New case");
  await captureWithText("Case type", "new-case");
  await pressButton("Create case");
  await captureWithText("Choose a case type", "new-case-errors");
  await page.getByRole("radio", { name: "Pre-need" }).click();
  await fillField("Last name", "Greene");
  await captureWithText("For a living person", "new-case-pre-need");
  await pressButton("Create case");
  await captureWithText("Create a separate case", "new-case-same-name");
  await page.getByRole("dialog").getByRole("button", { name: "Close" }).click();

  await page.getByRole("radio", { name: "Burial" }).click();
  await fillField("First name", NAME_WITH_MANY_PARTS[0]);
  await fillField("Last name", NAME_WITH_MANY_PARTS[1]);
  await pressButton(/^First call and care alerts/);
  await fillField("Access notes", "Two flights of stairs, no lift");
  await capture("new-case-first-call");
  await pressButton("Create case");
  await captureWithText("Overview", "case-long-name");
  await page.getByRole("tab", { name: "Vitals" }).click();
  await pressButton("Edit vitals");
  await captureWithText("Save", "case-long-name-form");
  await pressButton("Close");
  await pressButton("Back");
  await captureWithText("Waiting to sync", "case-list-offline");

  // The server refuses the new case, because its type was removed meanwhile.
  const organisation = admin.firestore.doc("organisations/alder-creek");
  const { caseTypes } = (await organisation.get()).data();
  await organisation.update({ caseTypes: caseTypes.filter(({ id }) => id !== "burial") });
  await setOffline(false);
  await captureWithText("Change not accepted", "case-list-toast");
  await page.getByText("Change not accepted").waitFor({ state: "hidden" });
  await captureWithText("Not synced", "case-list-not-synced");

  await page.getByRole("tab", { name: "Tasks" }).click();
  await pressButton("New task");
  await pressButton("Case");
  await captureWithText("Choose a case", "case-picker");
  await fillField("Search open cases", "zzzz");
  await captureWithText("No matching cases", "case-picker-no-match");
};
