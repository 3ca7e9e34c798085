import { spawn } from "node:child_process";
import { once } from "node:events";

const STOP_SIGNALS = ["SIGINT", "SIGTERM", "SIGHUP"];

/**
 * Runs `main({ defer, waitForStop })` as the process's command. The callbacks given to `defer` run
 * in reverse order when `main` ends, fails or is interrupted. A failure prints its message alone.
 */
export async function runCommand(main) {
  const cleanups = [];
  const stopSignal = new Promise((resolve) => {
    for (const signal of STOP_SIGNALS) process.on(signal, resolve);
  });
  let interruptedExitCode = 130;
  const waitForStop = () => {
    interruptedExitCode = 0;
    return stopSignal;
  };
  const reportFailure = (error) => {
    console.error(error.constructor === Error ? error.message : error);
    process.exitCode = 1;
  };

  await Promise.race([
    main({ defer: (cleanup) => cleanups.push(cleanup), waitForStop }),
    stopSignal.then(() => (process.exitCode = interruptedExitCode)),
  ]).catch(reportFailure);

  while (cleanups.length > 0) {
    await Promise.resolve().then(cleanups.pop()).catch(reportFailure);
  }
  process.exit();
}

/** Starts a child process. `exited` resolves with its exit code; `stop` interrupts it and waits. */
export function startProcess(command, args, { env, ...options } = {}) {
  const child = spawn(command, args, {
    stdio: "inherit",
    env: { ...process.env, ...env },
    ...options,
  });
  const exited = once(child, "exit").then(([exitCode]) => exitCode ?? 1);
  const stop = () => {
    child.kill("SIGINT");
    return exited;
  };
  return { child, exited, stop };
}
