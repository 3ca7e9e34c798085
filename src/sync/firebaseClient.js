import { deleteApp, initializeApp } from "firebase/app";
import { connectAuthEmulator, initializeAuth } from "firebase/auth";
import { connectFirestoreEmulator, getFirestore } from "firebase/firestore";
import {
  connectFirestoreEmulator as connectRestEmulator,
  getFirestore as getRestFirestore,
} from "firebase/firestore/lite";
import { connectFunctionsEmulator, getFunctions } from "firebase/functions";

/** One Firebase app. Each user has their own, so no token or cached read is shared. */
export const createFirebaseClient = ({ firebaseConfig, name, persistence }) => {
  const { options, functionsRegion, emulators } = firebaseConfig;
  const app = initializeApp(options, name);
  const auth = initializeAuth(app, { persistence });
  const firestore = getFirestore(app);
  const restFirestore = getRestFirestore(app);
  const functions = getFunctions(app, functionsRegion);

  if (emulators) {
    const { host, authPort, firestorePort, functionsPort } = emulators;
    connectAuthEmulator(auth, `http://${host}:${authPort}`, { disableWarnings: true });
    connectFirestoreEmulator(firestore, host, firestorePort);
    connectRestEmulator(restFirestore, host, firestorePort);
    connectFunctionsEmulator(functions, host, functionsPort);
  }
  return { auth, firestore, restFirestore, functions, close: () => deleteApp(app) };
};
