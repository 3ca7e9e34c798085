// Fakes of the adapters that only produce output. Each records what it was asked to do.

export const createFakeHaptics = () => {
  const events = [];
  return {
    events,
    notifySuccess: async () => void events.push("success"),
    notifyWarning: async () => void events.push("warning"),
    notifyError: async () => void events.push("error"),
  };
};

export const createFakePrinter = () => {
  const jobs = [];
  return {
    jobs,
    printHtml: async (html) => void jobs.push({ type: "print", html }),
    sharePdf: async ({ html, fileName }) => void jobs.push({ type: "share", html, fileName }),
  };
};

export const createFakeClipboard = () => {
  const copiedTexts = [];
  return { copiedTexts, copyText: async (text) => void copiedTexts.push(text) };
};

export const createFakeLinks = () => {
  const requests = [];
  return {
    requests,
    openUrl: async (url) => void requests.push({ type: "url", url }),
    openSettings: async () => void requests.push({ type: "settings" }),
    openDirections: async (address) => void requests.push({ type: "directions", address }),
  };
};

export const createFakeScreenPrivacy = () => {
  let isEnabled = false;
  return {
    isEnabled: () => isEnabled,
    enable: async () => {
      isEnabled = true;
    },
  };
};

export const createFakeSplashScreen = () => {
  let isHidden = false;
  return {
    isHidden: () => isHidden,
    hide: async () => {
      isHidden = true;
    },
  };
};
