// The organisation-wide lists during a first sync, and in an organisation without data.
import { createSteps } from "../featureSteps.js";

const QUERY_URL = /:runQuery/;

const captureLists = async ({ capture }, { press }, state) => {
  await press("Tasks", "tab");
  await capture(`tasks-mine-${state}`);
  await press("Notifications", "tab");
  await capture(`notifications-${state}`);
  await press("Scan", "tab");
  await press("In our care");
  await capture(`custody-in-our-care-${state}`);
};

export default async (context) => {
  const { page, capture, signIn, holdRequests } = context;
  const steps = createSteps(page);
  const releaseRequests = await holdRequests(QUERY_URL);
  await signIn("nora");
  await captureLists(context, steps, "loading");

  releaseRequests();
  await steps.waitForText("No one is in our care");
  await steps.press("Back");
  await captureLists(context, steps, "empty");
  await steps.press("Back");
  await steps.press("Tasks", "tab");
  await steps.press("All tasks", "tab");
  await steps.waitForText("No tasks yet");
  await capture("tasks-all-empty");
};
