const LISTENER_URL = /Firestore\/Listen/;
const QUERY_URL = /:runQuery/;

export default async ({
  page,
  capture,
  submitSignIn,
  admin,
  expectError,
  holdRequests,
  setOffline,
}) => {
  expectError(/Backend didn't respond within/);
  const releaseListeners = await holdRequests(LISTENER_URL);
  const releaseQueries = await holdRequests(QUERY_URL);
  await submitSignIn("owen");
  await page.getByText("Getting ready").waitFor();
  await capture("getting-ready");

  releaseListeners();
  await page.getByRole("button", { name: "Not now" }).click();
  await page.getByRole("progressbar", { name: "Loading cases" }).waitFor();
  await capture("case-list-loading");

  await setOffline(true);
  await page.getByText("Cases have not reached this phone yet").waitFor();
  await capture("case-list-unavailable");
  await setOffline(false);

  releaseQueries();
  await page.getByText("Pinned").waitFor();
  // The greeting cannot render a user without a name.
  expectError(/Cannot read properties of null/);
  await admin.firestore.doc("users/owen").update({ displayName: null });
  await page.getByText("Something went wrong").waitFor();
  await capture("crash");
};
