import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import net from "node:net";
import path from "node:path";
import { HOST } from "../ports.js";

function findExecutable(name) {
  return process.env.PATH.split(path.delimiter)
    .map((directory) => path.join(directory, name))
    .find((file) => existsSync(file));
}

export function assertEmulatorsInstalled() {
  if (!findExecutable("firebase")) {
    throw new Error("The Firebase CLI is not on PATH. Run: npm install --global firebase-tools@14");
  }
  // macOS has a `java` stub that fails until a runtime is installed.
  if (spawnSync("java", ["-version"]).status !== 0) {
    throw new Error("Java is not on PATH. The Firestore emulator needs Java 17 or later.");
  }
}

export function getChromiumPath() {
  const chromiumPath = process.env.CHROMIUM_PATH ?? findExecutable("chromium");
  if (!chromiumPath || !existsSync(chromiumPath)) {
    throw new Error("Chromium was not found. Put `chromium` on PATH, or set CHROMIUM_PATH.");
  }
  return chromiumPath;
}

export async function isPortInUse(port) {
  const server = net.createServer().listen(port, HOST);
  try {
    await once(server, "listening");
  } catch (error) {
    if (error.code === "EADDRINUSE") return true;
    throw error;
  }
  await once(server.close(), "close");
  return false;
}

export async function assertPortsAvailable(ports) {
  for (const [name, port] of Object.entries(ports)) {
    if (await isPortInUse(port)) {
      throw new Error(
        `Port ${port} (${name}) is in use. Stop its process, or set LAUREL_PORT_OFFSET to another multiple of 100.`,
      );
    }
  }
}
