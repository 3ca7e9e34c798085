import { connectAdmin } from "../admin.js";
import { startHttpServer } from "./httpServer.js";
import { createOfficeRoutes } from "./office.js";
import { createPortalRoutes } from "./portal.js";

/** Starts the planning portal and the office system, against the emulators on `ports`. */
export const startStandIns = async ({ ports }) => {
  const backend = { ...connectAdmin(ports), ports };
  const portal = await startHttpServer(ports.portal, "portal.html", createPortalRoutes(backend));
  const office = await startHttpServer(ports.office, "office.html", createOfficeRoutes(backend));
  return {
    urls: { portal: portal.url, office: office.url },
    close: () => Promise.all([portal.close(), office.close()]),
  };
};
