import { getAdminEnvironment, getTestPorts } from "../../../dev/environment.js";

/** Workers inherit these variables, so no test can reach a real Firebase project. */
export default function setUpEnvironment() {
  Object.assign(process.env, getAdminEnvironment(getTestPorts()));
}
