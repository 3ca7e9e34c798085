const LISTENER_URL = /Firestore\/Listen/;
const QUERY_URL = /:runQuery/;

export default async ({ page, capture, submitSignIn, admin, expectError }) => {
  /** Delays the requests to `url` until the returned function is called. */
  const holdRequests = async (url) => {
    let release;
    const released = new Promise((resolve) => (release = resolve));
    await page.route(url, (route) => released.then(() => route.fallback()));
    return release;
  };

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

  releaseQueries();
  await page.getByText("Pinned").waitFor();
  // The greeting cannot render a user without a name.
  expectError(/Cannot read properties of null/);
  await admin.firestore.doc("users/owen").update({ displayName: null });
  await page.getByText("Something went wrong").waitFor();
  await capture("crash");
};
