// The states of a case whose details the phone does not hold. A closed case is not prefetched.
import { createSteps } from "../featureSteps.js";

const DETAIL_FETCH_URL = /\/v1\/projects\/.+\/documents/;

export default async ({ page, capture, signIn, setOffline, holdRequests }) => {
  const { press, waitForText, openCase } = createSteps(page);

  await signIn();
  await page.getByRole("button", { name: "Sync: Everything is synced" }).waitFor();
  const releaseRequests = await holdRequests(DETAIL_FETCH_URL);
  await openCase("Josephine");
  await capture("overview-loading");
  await press("Vitals", "tab");
  await capture("case-vitals-loading");
  await press("Case actions");
  await press("History");
  await capture("history-loading");
  await press("Back");

  await setOffline(true);
  releaseRequests();
  await waitForText("Not on this phone yet");
  await capture("case-vitals-unavailable");
  await press("Overview", "tab");
  await capture("overview-unavailable");

  await page.evaluate(() =>
    globalThis.laurelDev.pushGateway.emitOpen({
      userId: "owen",
      orgId: "alder-creek",
      notificationId: "unsynced",
      targetPath: "cases/unsynced/overview",
    }),
  );
  await waitForText("This case is not on this phone yet");
  await capture("case-missing");
};
