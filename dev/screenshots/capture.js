import path from "node:path";
import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from "../../tests/browser/support/browser.js";
import { findViolations, isSheetCoveredByToast } from "./audit.js";
import { setTextScale } from "./textScale.js";

export const OUTPUT_DIRECTORY = path.resolve(".cache/screenshots");

const MAX_FRAME_COUNT = 8;
const FRAME_INTERVAL_MS = 150;
const TABLET_VIEWPORT = { width: 820, height: 1180 };

// Colours and names do not depend on the size, so one audit per colour scheme finds everything.
const VARIANTS = {
  light: { suffix: "", isAudited: true },
  dark: { suffix: ".dark", colorScheme: "dark", isAudited: true },
  small: { suffix: ".small", viewport: SMALL_PHONE_VIEWPORT },
  "small-dark": { suffix: ".small-dark", colorScheme: "dark", viewport: SMALL_PHONE_VIEWPORT },
  "large-text": { suffix: ".large-text", fontScale: 2 },
  tablet: { suffix: ".tablet", viewport: TABLET_VIEWPORT },
};

export const VARIANT_NAMES = Object.keys(VARIANTS);

async function applyVariant(page, variant) {
  const { colorScheme = "light", viewport = PHONE_VIEWPORT, fontScale = 1 } = variant;
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await setTextScale(page, fontScale);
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

/** Saves the page as `<name><suffix>.png` for each variant, and reports its violations. */
export async function capturePage(page, name, { variantNames, onProblem }) {
  // A phone has no pointer, so the last click must leave no hover highlight.
  await page.mouse.move(0, 0);
  console.log(`  ${name}`);
  for (const variantName of variantNames) {
    const variant = VARIANTS[variantName];
    await applyVariant(page, variant);
    await saveSettledScreenshot(page, path.join(OUTPUT_DIRECTORY, `${name}${variant.suffix}.png`));
    if (await isSheetCoveredByToast(page)) onProblem(`A toast covers a sheet (${variantName})`);
    if (!variant.isAudited) continue;
    for (const violation of await findViolations(page)) onProblem(`axe: ${violation}`);
  }
  await applyVariant(page, VARIANTS.light);
}
