import { revokeCreatedUsers } from "../../support/backend.js";
import { launchBrowser } from "./browser.js";

export { signIn } from "./browser.js";

// Importing this module gives the test file one browser, and closes each test's devices after it.
let browser;
const devices = [];

beforeAll(async () => {
  browser = await launchBrowser();
});

afterEach(async () => {
  await Promise.all(devices.splice(0).map(({ close }) => close()));
  await revokeCreatedUsers();
});

afterAll(() => browser?.close());

export async function openDevice(options) {
  const device = await browser.openDevice(options);
  devices.push(device);
  return device;
}
