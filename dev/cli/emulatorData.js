import { HOST, PROJECT_ID } from "../ports.js";

/** Deletes every account and document in the emulators on `ports`. */
export async function clearEmulatorData(ports) {
  const projectPath = `emulator/v1/projects/${PROJECT_ID}`;
  const urls = [
    `http://${HOST}:${ports.auth}/${projectPath}/accounts`,
    `http://${HOST}:${ports.firestore}/${projectPath}/databases/(default)/documents`,
  ];
  for (const url of urls) {
    const response = await fetch(url, { method: "DELETE" });
    if (!response.ok) throw new Error(`DELETE ${url} returned status ${response.status}.`);
  }
}
