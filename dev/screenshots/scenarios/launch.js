export default async ({ page, capture }) => {
  await page.getByRole("button", { name: "Sign in", exact: true }).waitFor();
  await capture("launch");
};
