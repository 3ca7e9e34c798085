import setUpEnvironment from "../../support/jest/globalSetup.js";
import { buildPreview } from "./previewBuild.js";

export default async function setUpBrowserTests() {
  setUpEnvironment();
  await buildPreview();
}
