import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { createFakeAdapters } from "../../dev/fakes/index.js";
import { createNodeDatabase } from "../../dev/fakes/nodeDatabase.js";
import { createNetworkProxy } from "./networkProxy.js";

/** A phone without screens: real SQLite files, fake hardware, and a network of its own. */
export const createDevice = async (adapterOverrides, targetPorts) => {
  const directory = mkdtempSync(join(tmpdir(), "laurel-device-"));
  const network = await createNetworkProxy(targetPorts);
  const adapters = {
    ...createFakeAdapters(),
    database: createNodeDatabase(directory),
    ...adapterOverrides,
  };
  return {
    adapters,
    network,
    directory,
    firebaseConfig: network.firebaseConfig,
    goOffline: () => {
      network.cut();
      adapters.connectivity.setOnline(false);
    },
    goOnline: () => {
      network.restore();
      adapters.connectivity.setOnline(true);
    },
    close: async () => {
      await network.close();
      rmSync(directory, { recursive: true, force: true });
    },
  };
};
