export default async ({ page, capture, signIn }) => {
  const press = (name, role = "button") => page.getByRole(role, { name }).last().click();

  await signIn("marc");
  await press(/Thérèse Gagnon/);
  await page.getByText("Vitals worksheet").waitFor();
  await capture("overview-canada");
  await press("Add SIN");
  await page.getByText("Details of death").waitFor();
  await capture("overview-canada-vitals");
  await page.getByLabel("ID number", { exact: true }).click();
  await page.getByLabel("ID number", { exact: true }).fill("");
  await press("Save");
  await page.getByRole("alert").first().waitFor();
  await capture("overview-canada-id-error");
  await press("Close");
  await press("Add Home address");
  await page.getByText("Marriage and parents").waitFor();
  await capture("overview-canada-demographics");
};
