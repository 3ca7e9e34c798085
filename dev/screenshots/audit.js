import { createRequire } from "node:module";

const AXE_FILE = createRequire(import.meta.url).resolve("axe-core/axe.min.js");

// Runs in the page.
async function runAxe() {
  const { axe, innerWidth } = globalThis;
  const getWords = (text) => text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
  // Initials and icons are pictures that the browser draws from text. A badge is read by its name.
  const getVisibleWords = (node) => {
    if (node.nodeType === node.TEXT_NODE) return getWords(node.textContent);
    if (node.ariaHidden === "true") return [];
    return node.role === "img"
      ? getWords(node.ariaLabel ?? "")
      : [...node.childNodes].flatMap(getVisibleWords);
  };

  // A covered screen, an inactive tab or the page under a sheet or the lock. Only a browser's Tab
  // key can enter it. A hidden element narrower than the window is still reported.
  const isCoveredLayer = (element) => element.offsetWidth >= innerWidth;

  // A SelectField is named by the label above it. The text inside is its `accessibilityValue`,
  // which a phone reads out and react-native-web drops.
  const isSelectField = (element) =>
    element.parentElement.previousElementSibling?.textContent === element.ariaLabel;

  // WCAG 2.5.3, checked word by word: axe joins a row's separate texts without a space.
  const hasVisibleTextInName = (element) => {
    const toPhrase = (words) => ` ${words.join(" ")} `;
    return toPhrase(getWords(element.ariaLabel ?? "")).includes(toPhrase(getVisibleWords(element)));
  };

  const exclusions = {
    "aria-hidden-focus": isCoveredLayer,
    "label-content-name-mismatch": (element) =>
      isSelectField(element) || hasVisibleTextInName(element),
    // Asks for scrolling by a browser's arrow keys. A phone scrolls by touch or screen reader.
    "scrollable-region-focusable": () => true,
  };

  const { violations } = await axe.run("#root", { resultTypes: ["violations"], elementRef: true });
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, help, nodes }) =>
      nodes
        .filter(({ element }) => !exclusions[id]?.(element))
        .map(({ html }) => `${id}: ${help}: ${html.replace(/ (class|style|dir)="[^"]*"/g, "")}`),
    );
}

/** Returns one line for each serious or critical accessibility violation on the page. */
export async function findViolations(page) {
  const isAxeLoaded = await page.evaluate(() => "axe" in globalThis);
  if (!isAxeLoaded) await page.addScriptTag({ path: AXE_FILE });
  return page.evaluate(runAxe);
}

/** Whether a toast covers part of an open sheet. */
export function isSheetCoveredByToast(page) {
  return page.evaluate(() => {
    const { document } = globalThis;
    const toastBottom = document
      .querySelector("[data-testid=toast]")
      ?.getBoundingClientRect().bottom;
    const sheets = [...document.querySelectorAll("[role=dialog]")];
    return sheets.some(
      (sheet) => Math.round(toastBottom) > Math.ceil(sheet.getBoundingClientRect().top),
    );
  });
}
