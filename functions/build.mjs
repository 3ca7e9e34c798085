import path from "node:path";
import { build } from "esbuild";
import { getBuildOptions } from "./buildOptions.mjs";

await build({ ...getBuildOptions(path.join(import.meta.dirname, "lib")), logLevel: "info" });
