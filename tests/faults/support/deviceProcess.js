import { fork } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

import { createDevice } from "../../support/device.js";
import { waitUntil } from "../../support/waitUntil.js";

const MAIN_FILE = path.resolve("tests/faults/support/deviceMain.js");
const SEND_TIMEOUT_MS = 180_000;

const isSendable = ({ state, isHeld }) => state === "waiting" && !isHeld;

/**
 * A phone whose app runs in a child process, so that SIGKILL can end it. Its files and its network
 * outlast the process. Make one call at a time.
 */
export const createDeviceProcess = async ({ id, email, password }, orgId, targetPorts) => {
  const { directory, network, firebaseConfig, close } = await createDevice({}, targetPorts);
  const user = { id, email, password };
  let child, exited;
  let isOnline = true;

  /** Runs one of the methods of deviceMain.js. A save is confirmed when this resolves. */
  const call = async (method, ...args) => {
    child.send({ method, args });
    const [reply] = await Promise.race([once(child, "message"), exited]);
    if (child.exitCode !== null || child.signalCode !== null) {
      throw new Error(`Device process ${child.pid} exited during ${method}`);
    }
    if (reply.error) throw new Error(`${method} failed in the device process: ${reply.error}`);
    return reply.result;
  };

  const goOnline = () => {
    isOnline = true;
    network.restore();
    return call("goOnline");
  };

  const goOffline = () => {
    isOnline = false;
    network.cut();
    return call("goOffline");
  };

  const launch = async () => {
    child = fork(MAIN_FILE, { execArgv: ["--disable-warning=MODULE_TYPELESS_PACKAGE_JSON"] });
    exited = once(child, "exit");
    await call("launch", { directory, firebaseConfig, user, orgId });
    await (isOnline ? goOnline() : goOffline());
  };

  const kill = async () => {
    child.kill("SIGKILL");
    await exited;
  };

  await launch();
  return {
    user,
    network,
    call,
    launch,
    kill,
    goOnline,
    goOffline,
    isOnline: () => isOnline,
    waitUntilSent: () =>
      waitUntil(async () => !(await call("listQueuedChanges")).some(isSendable), {
        timeoutMs: SEND_TIMEOUT_MS,
      }),
    close: async () => {
      await kill();
      await close();
    },
  };
};
