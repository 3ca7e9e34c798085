import path from "node:path";
import { startProcess } from "./command.js";

/** Runs the Expo CLI on the dev entry. The preview uses no Expo service, so it stays offline. */
export function startPreviewCli(args, options) {
  return startProcess(process.execPath, [path.resolve("node_modules/expo/bin/cli"), ...args], {
    cwd: "dev",
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    ...options,
  });
}
