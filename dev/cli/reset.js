import { rm } from "node:fs/promises";
import { getDevPortOffset } from "../environment.js";
import { getPorts } from "../ports.js";
import { runCommand } from "./command.js";
import { DEV_DATA_DIRECTORY } from "./devData.js";
import { isPortInUse } from "./prerequisites.js";

await runCommand(async () => {
  if (await isPortInUse(getPorts(getDevPortOffset()).hub)) {
    throw new Error("Stop `npm run dev` first: it saves its data again when it exits.");
  }
  await rm(DEV_DATA_DIRECTORY, { recursive: true, force: true });
  console.log("Cleared. The next `npm run dev` seeds the emulators again.");
});
