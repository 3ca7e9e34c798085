// The Firestore emulator can corrupt a gRPC stream when a commit coincides with the start of a
// listener (https://github.com/firebase/firebase-tools/issues/8654 has the symptom). The client
// reads an impossible message length, takes the error for an exhausted quota, and waits 30 to 90 s.
// It reports this only in its log. No other error restarts the listeners here, so a test still fails
// if the app does not restart them when the signal returns.
import { getApps } from "firebase/app";
import { disableNetwork, enableNetwork, getFirestore, setLogLevel } from "firebase/firestore";

import "../../support/jest/silenceFirestore.js";

const LOGGER_NAME = "@firebase/firestore";
const CORRUPT_STREAM_MESSAGE = "Received message larger than max";

const restartListeners = async (app) => {
  const firestore = getFirestore(app);
  await disableNetwork(firestore);
  if (getApps().includes(app)) await enableNetwork(firestore);
};

const logError = console.error;

setLogLevel("error");
console.error = (...args) => {
  const text = args.join(" ");
  if (!text.includes(LOGGER_NAME)) logError(...args);
  else if (text.includes(CORRUPT_STREAM_MESSAGE)) getApps().forEach(restartListeners);
};
