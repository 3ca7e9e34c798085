import { createRequire } from "node:module";

const AXE_FILE = createRequire(import.meta.url).resolve("axe-core/axe.min.js");

// Runs in the page.
async function runAxe() {
  const { axe, innerWidth } = globalThis;
  const getWords = (text) => text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
  const getVisibleWords = (node) => {
    if (node.nodeType === node.TEXT_NODE) return getWords(node.textContent);
    return node.ariaHidden === "true" ? [] : [...node.childNodes].flatMap(getVisibleWords);
  };

  // A covered screen, an inactive tab or the page under a sheet or the lock. Only a browser's Tab
  // key can enter it. A hidden element narrower than the window is still reported.
  const isCoveredLayer = (element) => element.offsetWidth >= innerWidth;

  // A SelectField is named by the label above it. The text inside is its `accessibilityValue`,
  // which a phone reads out and react-native-web drops.
  const isSelectField = (element) =>
    element.parentElement.previousElementSibling?.textContent === element.ariaLabel;

  // axe expects all of a row's text as one phrase. A row's name may reorder the words and explain
  // them ("2 unread notes"), but is still reported when it omits one.
  const hasEveryVisibleWord = (element) => {
    const nameWords = getWords(element.ariaLabel ?? "");
    return getVisibleWords(element).every((word) => nameWords.includes(word));
  };

  const exclusions = {
    "aria-hidden-focus": isCoveredLayer,
    "label-content-name-mismatch": (element) =>
      isSelectField(element) || hasEveryVisibleWord(element),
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
