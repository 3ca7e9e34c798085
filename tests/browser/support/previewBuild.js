import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { readFile, readdir, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { text } from "node:stream/consumers";
import { startPreviewCli } from "../../../dev/cli/previewCli.js";

export const PREVIEW_DIRECTORY = path.resolve("dev/.cache/preview");

const HASH_FILE = path.join(PREVIEW_DIRECTORY, "source-hash");
const SOURCE_DIRECTORIES = ["src", "domain", "dev"];
const UNBUNDLED_FILE =
  /\.test\.js$|\/dev\/(\.cache|\.expo|cli|node_modules|screenshots|seed|standIns)\//;

async function hashSources() {
  const files = ["App.js", "package-lock.json"];
  for (const directory of SOURCE_DIRECTORIES) {
    const entries = await readdir(path.resolve(directory), {
      recursive: true,
      withFileTypes: true,
    });
    for (const entry of entries) {
      if (entry.isFile()) files.push(path.join(entry.parentPath, entry.name));
    }
  }
  const hash = createHash("sha1");
  for (const file of files.filter((name) => !UNBUNDLED_FILE.test(name)).sort()) {
    hash.update(file).update(await readFile(file));
  }
  return hash.digest("hex");
}

/** Exports the dev entry as a production web build, unless its sources are unchanged. */
export async function buildPreview() {
  const sourceHash = await hashSources();
  if (existsSync(HASH_FILE) && (await readFile(HASH_FILE, "utf8")) === sourceHash) return;

  console.log("Building the preview...");
  await rm(PREVIEW_DIRECTORY, { recursive: true, force: true });
  const expo = startPreviewCli(
    // Unminified code builds faster and gives readable stack traces.
    ["export", "--platform", "web", "--no-minify", "--output-dir", PREVIEW_DIRECTORY],
    { stdio: ["ignore", "pipe", "inherit"] },
  );
  const [output, exitCode] = await Promise.all([text(expo.child.stdout), expo.exited]);
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}.\n${output}`);
  await writeFile(HASH_FILE, sourceHash);
}
