import { getApps, initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { getAdminEnvironment } from "./environment.js";
import { PROJECT_ID } from "./ports.js";

/** Connects the default Admin SDK app to the emulators on `ports`. A process has one such app. */
export function connectAdmin(ports) {
  Object.assign(process.env, getAdminEnvironment(ports));
  const app = getApps()[0] ?? initializeApp({ projectId: PROJECT_ID });
  return { auth: getAuth(app), firestore: getFirestore(app) };
}
