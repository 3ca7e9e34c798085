import { doc, getDoc } from "firebase/firestore/lite";

import { decodeSnapshot } from "../../domain/firestoreCodec.js";
import { getUserPath } from "../../domain/paths.js";
import { withTimeout } from "./withTimeout.js";

const FETCH_TIMEOUT_MS = 15_000;

/** Resolves with the signed-in user's document from the server, or null when there is none. */
export const fetchUser = async ({ auth, restFirestore }) => {
  const reference = doc(restFirestore, getUserPath(auth.currentUser.uid));
  return decodeSnapshot(await withTimeout(getDoc(reference), FETCH_TIMEOUT_MS));
};
