// react-native-web has no native animation driver, which the toast and Paper ask for.
const WEB_SHIM_WARNING = /^Animated: `useNativeDriver` is not supported/;
// Firebase writes a usage heartbeat to IndexedDB, which a phone lacks. The write can outlast the
// temporary app of a sign-in that fails at once.
const HEARTBEAT_WARNING = /@firebase\/app: .+\(app\/app-deleted\)/;
// Chromium and the Firestore SDK log every request that fails while the phone is offline.
const OFFLINE_MESSAGES = [
  /net::ERR_INTERNET_DISCONNECTED/,
  /Could not reach Cloud Firestore backend/,
  /RPC '\w+' stream \w+ transport errored/,
  /RPC '\w+' \w+ failed with error: +{"code":"(unknown|unavailable)"/,
  /RPC_ERROR HTTP error has no status/,
];
// Chromium logs each 4xx response, also the refusal of a wrong password or code.
const REFUSAL_MESSAGE = /^Failed to load resource: the server responded with a status of 4/;
const CREDENTIAL_URL = /accounts:|securetoken|Totp/;

/** Passes the page's exceptions, console errors and console warnings to `onProblem(text)`. */
export async function watchConsole(page, { hasBeenOffline, onProblem }) {
  const isExpected = (text, url) =>
    WEB_SHIM_WARNING.test(text) ||
    HEARTBEAT_WARNING.test(text) ||
    (hasBeenOffline() && OFFLINE_MESSAGES.some((pattern) => pattern.test(text))) ||
    (REFUSAL_MESSAGE.test(text) && CREDENTIAL_URL.test(url));

  const checkMessage = (message) => {
    const { url } = message.location();
    if (!["error", "warning"].includes(message.type()) || isExpected(message.text(), url)) return;
    onProblem(`console ${message.type()}: ${message.text()} (${url})`);
  };
  const reportException = (error) => onProblem(`exception: ${error.stack || error.message}`);

  page.on("console", checkMessage);
  page.on("pageerror", reportException);
  // The page was loading before the listeners were added.
  (await page.consoleMessages()).forEach(checkMessage);
  (await page.pageErrors()).forEach(reportException);
}
