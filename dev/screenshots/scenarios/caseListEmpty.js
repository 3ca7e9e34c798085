export default async ({ page, capture, signIn }) => {
  await signIn("nora");
  await page.getByText("No cases yet").waitFor();
  await capture("case-list-empty");
};
