import { createRequire } from "node:module";
import path from "node:path";
import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from "../../tests/browser/support/browser.js";

export const OUTPUT_DIRECTORY = path.resolve(".cache/screenshots");

const AXE_FILE = createRequire(import.meta.url).resolve("axe-core/axe.min.js");
const SERIOUS_IMPACTS = ["serious", "critical"];
const MAX_FRAME_COUNT = 8;
const FRAME_INTERVAL_MS = 150;

const DEFAULT_VARIANT = { suffix: "", colorScheme: "light", viewport: PHONE_VIEWPORT };
const ALL_VARIANTS = [
  DEFAULT_VARIANT,
  { suffix: ".dark", colorScheme: "dark", viewport: PHONE_VIEWPORT },
  { suffix: ".small", colorScheme: "light", viewport: SMALL_PHONE_VIEWPORT },
];

async function applyVariant(page, { colorScheme, viewport }) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
}

/** Takes frames until two are equal. A spinner never settles, hence the limit. */
async function saveSettledScreenshot(page, file) {
  let previousFrame;
  for (let index = 0; index < MAX_FRAME_COUNT; index += 1) {
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    const frame = await page.screenshot({ path: file });
    if (previousFrame?.equals(frame)) return;
    previousFrame = frame;
  }
}

async function findViolations(page) {
  if (!(await page.evaluate(() => "axe" in globalThis)))
    await page.addScriptTag({ path: AXE_FILE });
  const { violations } = await page.evaluate(() =>
    globalThis.axe.run("#root", { resultTypes: ["violations"] }),
  );
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .map(({ id, help, nodes }) => {
      const example = nodes[0].html.replace(/ (class|style|dir)="[^"]*"/g, "");
      return `${id} (${nodes.length}): ${help}: ${example}`;
    });
}

/** Saves the page as `<name>.png`, and prints its serious accessibility violations. */
export async function capturePage(page, name, { allVariants }) {
  // A phone has no pointer, so the last click must leave no hover highlight.
  await page.mouse.move(0, 0);
  for (const variant of allVariants ? ALL_VARIANTS : [DEFAULT_VARIANT]) {
    const file = path.join(OUTPUT_DIRECTORY, `${name}${variant.suffix}.png`);
    await applyVariant(page, variant);
    await saveSettledScreenshot(page, file);
    console.log(`  ${file}`);
    for (const violation of await findViolations(page)) console.log(`    axe: ${violation}`);
  }
  await applyVariant(page, DEFAULT_VARIANT);
}
