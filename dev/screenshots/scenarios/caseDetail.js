import { createSeeder } from "../../seed/seeder.js";

const CASE = { orgId: "alder-creek", caseId: "margaret-oneill" };

export default async ({ page, capture, signIn, setOffline, admin }) => {
  const press = (name, role = "button") => page.getByRole(role, { name }).last().click();
  const fill = (label, text) => page.getByLabel(label, { exact: true }).fill(text);
  const applyAsCoworker = (...changes) =>
    createSeeder({ firestore: admin.firestore }).apply("luis", Date.now(), ...changes);

  await signIn();
  await press(/^Sync: Everything/);
  await capture("sync-empty");
  await press("Back");
  await press(/^Margaret O’Neill/);
  await press("Demographics", "tab");
  await page.getByText("School teacher").waitFor();
  await capture("case-demographics");
  await press("Edit demographics");
  await press("Ancestries");
  await press("Irish", "checkbox");
  await capture("case-ancestries");
  await press("Done");
  await press(/^Close$/);
  await press("Edit demographics");
  await page.getByText("Your unsaved changes were restored.").waitFor();
  await capture("case-form-restored");
  await press("Discard");
  await press(/^Close$/);
  await press("Case actions");
  await capture("case-actions");
  await press("Change director");
  await capture("case-director");
  await press(/^Close$/);
  await press("Case actions");
  await press("Close case");
  await capture("case-close");
  await press("Cancel");
  await press("Vitals", "tab");
  await page.getByText("Margaret Anne O’Neill").waitFor();
  await capture("case-vitals");

  await setOffline(true);
  await press("Edit vitals");
  await fill("Date of birth", "3/12/41");
  await press("Save");
  await capture("case-vitals-form-error");
  await fill("Date of birth", "3/12/1941");
  await fill("Place of death", "Mercy Hospice, Room 4");
  await press("Save");
  await press("Edit vitals");
  await fill("Date of birth", "June 1, 2024");
  await press("Save");
  await applyAsCoworker(
    {
      ...CASE,
      mutationType: "updateVitals",
      changedFields: { placeOfDeath: "Mercy General Hospital", dod: "2024-01-01" },
      baseValues: { placeOfDeath: "Mercy Hospice" },
      baseVersion: Number.MAX_SAFE_INTEGER,
    },
    {
      ...CASE,
      caseId: "second-oneill",
      mutationType: "createCase",
      changedFields: { caseType: "burial", lastName: "O'Neill" },
    },
  );
  await press("Back");
  await press(/^Sync: 2 changes waiting/);
  await capture("sync-waiting");
  await press(/Place of death/);
  await capture("sync-waiting-change");
  await press(/^Close$/);

  await setOffline(false);
  await page.getByText("Keep selected").waitFor();
  await capture("sync-toast");
  await page.getByText("Change not accepted").waitFor({ state: "hidden" });
  await capture("sync-conflict");
  await press("Close");
  await capture("sync-blocked");
  await press(/The date of death/);
  await capture("sync-failed");
  await press("Discard");
  await capture("sync-discard");
  await press("Cancel");
  await press("Correct and send");
  await page.getByText("Save and send").waitFor();
  await capture("sync-correction");
  await press("Close");
  await press("Back");
  await capture("case-list-needs-attention");

  await press(/^Margaret O’Neill/);
  await press("Vitals", "tab");
  await capture("case-notices");
  await press("Edit Dates");
  await page.getByText("Your change was not accepted").first().waitFor();
  await capture("case-form-blocked");
  await press(/^Close$/);
  await press("Review Vitals");
  await press("Keep selected");
  await page.getByText("A change was not accepted").waitFor();
  await capture("case-not-accepted");

  await press("Back");
  await page.getByPlaceholder("Search name or case number").fill("marchetti");
  await press(/^Josephine Marchetti/);
  await press("Vitals", "tab");
  await page.getByText("November 27, 1931").waitFor();
  await capture("case-closed");
};
