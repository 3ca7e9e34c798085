import { existsSync } from "node:fs";
import path from "node:path";
import { chromium } from "playwright-core";
import { getChromiumPath } from "../../../dev/cli/prerequisites.js";
import { getTestPorts } from "../../../dev/environment.js";
import { HOST } from "../../../dev/ports.js";
import { trackListenerSessions } from "../../support/listenerSessions.js";
import { PREVIEW_DIRECTORY } from "./previewBuild.js";

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

const ACTION_TIMEOUT_MS = 30_000;
const CHROMIUM_FLAGS = [
  "--disable-gpu",
  "--disable-quic",
  "--no-first-run",
  "--disable-background-networking",
  "--disable-component-update",
  "--disable-sync",
];

function servePreviewFile(route) {
  const { pathname } = new URL(route.request().url());
  const file = path.join(
    PREVIEW_DIRECTORY,
    pathname === "/" ? "index.html" : decodeURIComponent(pathname),
  );
  return route.fulfill(existsSync(file) ? { path: file } : { status: 404 });
}

/**
 * Launches Chromium. Each `openDevice` call gives a phone with its own storage and the app open:
 * `{ context, page, errors, close, setOffline }`, where `errors` collects console errors and exceptions.
 */
export async function launchBrowser() {
  const browser = await chromium.launch({
    executablePath: getChromiumPath(),
    args: CHROMIUM_FLAGS,
    // The caller's own clean-up closes the browser.
    handleSIGINT: false,
  });

  async function openDevice({ viewport = PHONE_VIEWPORT, colorScheme = "light", ...options } = {}) {
    // The dev entry finds the emulators' ports from the port of its own address.
    const origin = `http://${HOST}:${getTestPorts().metro}`;
    const context = await browser.newContext({
      viewport,
      colorScheme,
      hasTouch: true,
      locale: "en-US",
      timezoneId: "America/Chicago",
      permissions: ["local-network-access"],
      ...options,
    });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    // Served from disk and not over the network, so the app relaunches offline as on a phone.
    await context.route(`${origin}/**`, servePreviewFile);

    const listenerSessions = trackListenerSessions(getTestPorts().firestore);
    context.on("request", (request) => listenerSessions.recordRequest(request.url()));
    const close = async () => {
      await context.close();
      await listenerSessions.terminateAll();
    };

    const page = await context.newPage();
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.stack || error.message));
    page.on("console", (message) => {
      if (message.type() === "error") errors.push(message.text());
    });
    await page.goto(origin);
    return {
      context,
      page,
      errors,
      close,
      setOffline: (isOffline) => context.setOffline(isOffline),
    };
  }

  return { openDevice, close: () => browser.close() };
}

/** Submits the sign-in form. The caller waits for whichever screen should follow. */
export async function submitSignIn(page, { email, password }) {
  await page.getByLabel("Email", { exact: true }).fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
}

/** Signs in and declines quick unlock. A user of several organisations stops at their picker. */
export async function signIn(page, user) {
  await submitSignIn(page, user);
  const declineButton = page.getByRole("button", { name: "Not now" });
  await declineButton.or(page.getByText("Choose an organisation")).waitFor();
  if (await declineButton.isVisible()) await declineButton.click();
}
