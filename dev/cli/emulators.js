import { runCommand } from "./command.js";
import { startTestEmulators } from "./testEmulators.js";

await runCommand(async ({ defer, waitForStop }) => {
  console.log(`Starting the test emulators (process ${process.pid})...`);
  const suite = await startTestEmulators({ defer, watch: true });
  console.log(`Ready. Log: ${suite.logFile}\nPress Ctrl-C to stop.`);
  await Promise.race([waitForStop(), suite.exited]);
});
