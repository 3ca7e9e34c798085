import { fork } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

import { getAdminEnvironment, getTestPorts } from "../../../dev/environment.js";

const MAIN_FILE = path.resolve("tests/faults/support/functionInstanceMain.js");

/**
 * Serves the `applyMutations` callable from one process that takes many requests at once, as a
 * deployed instance does. The Functions emulator would start a process for each of them. `ports` are
 * the emulators', with the instance in place of the functions.
 */
export const startFunctionInstance = async () => {
  const ports = getTestPorts();
  const child = fork(MAIN_FILE, {
    execArgv: ["--disable-warning=MODULE_TYPELESS_PACKAGE_JSON"],
    env: { ...process.env, ...getAdminEnvironment(ports) },
    stdio: ["ignore", "ignore", "inherit", "ipc"],
  });
  const exited = once(child, "exit");
  const [port] = await once(child, "message");
  return {
    ports: { ...ports, functions: port },
    close: async () => {
      child.kill();
      await exited;
    },
  };
};
