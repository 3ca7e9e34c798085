import { browserLocalPersistence } from "firebase/auth";
import { createBrowserDatabase } from "./browserDatabase";
import { createFakeCamera } from "./camera";
import FakeDatePicker from "./FakeDatePicker";
import { createFakeAdapters } from "./index";
import { createFakePrinter } from "./recorders";
import { createFakeSecureStore } from "./secureStore";

const openHtml = (html) => {
  window.open(URL.createObjectURL(new Blob([html], { type: "text/html;charset=utf-8" })));
};

/** Records each job, and opens its page in a new tab. */
const createBrowserPrinter = () => {
  const printer = createFakePrinter();
  return {
    jobs: printer.jobs,
    printHtml: async (html) => {
      await printer.printHtml(html);
      openHtml(html);
    },
    sharePdf: async (job) => {
      await printer.sharePdf(job);
      openHtml(job.html);
    },
  };
};

const forwardBrowserEvents = ({ appState, connectivity }) => {
  connectivity.setOnline(navigator.onLine);
  window.addEventListener("online", () => connectivity.setOnline(true));
  window.addEventListener("offline", () => connectivity.setOnline(false));
  document.addEventListener("visibilitychange", () =>
    appState.setState(document.hidden ? "background" : "active"),
  );
};

export const createBrowserAdapters = () => {
  const adapters = {
    ...createFakeAdapters(),
    camera: createFakeCamera(),
    createAuthPersistence: () => browserLocalPersistence,
    database: createBrowserDatabase(),
    DatePicker: FakeDatePicker,
    printer: createBrowserPrinter(),
    secureStore: createFakeSecureStore(localStorage),
  };
  forwardBrowserEvents(adapters);
  return adapters;
};
