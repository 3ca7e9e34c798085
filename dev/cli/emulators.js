import { getTestPorts } from "../environment.js";
import { runCommand } from "./command.js";
import { startEmulatorSuite } from "./emulatorSuite.js";

await runCommand(async ({ defer, waitForStop }) => {
  console.log(`Starting the test emulators (process ${process.pid})...`);
  const suite = await startEmulatorSuite({
    name: "test",
    ports: getTestPorts(),
    defer,
    watch: true,
  });
  console.log(`Ready. Log: ${suite.logFile}\nPress Ctrl-C to stop.`);
  await Promise.race([waitForStop(), suite.exited]);
});
