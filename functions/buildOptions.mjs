import { readFileSync } from "node:fs";
import path from "node:path";

const { dependencies } = JSON.parse(readFileSync(path.join(import.meta.dirname, "package.json")));

/**
 * Returns esbuild's options for the functions. Only this package's own dependencies stay external;
 * domain/ and its libraries are bundled, because a deployment uploads this directory alone.
 */
export function getBuildOptions(outputDirectory) {
  return {
    entryPoints: [path.join(import.meta.dirname, "src/index.js")],
    outdir: outputDirectory,
    bundle: true,
    platform: "node",
    target: "node20",
    format: "cjs",
    external: Object.keys(dependencies),
    sourcemap: true,
  };
}
