import jsQR from "jsqr";
import { PNG } from "pngjs";

import { renderTagLabels } from "../../domain/print/tagLabels.js";
import { openDevice } from "./support/index.js";

const LETTER_VIEWPORT = { width: 816, height: 1056 };
// 192 dots per inch, which is below the resolution of a thermal label printer.
const DEVICE_SCALE_FACTOR = 2;

const captureLabel = async (code) => {
  const { context } = await openDevice({
    viewport: LETTER_VIEWPORT,
    deviceScaleFactor: DEVICE_SCALE_FACTOR,
  });
  const page = await context.newPage();
  await page.emulateMedia({ media: "print" });
  await page.setContent(
    await renderTagLabels({
      organisation: { name: "Alder Creek Funeral Home" },
      caseSummary: { firstName: "María Guadalupe", lastName: "de la Cruz-Ng", dod: "2025-01-08" },
      tags: [{ code, kind: "decedent" }],
    }),
  );
  return PNG.sync.read(await page.locator(".label").screenshot());
};

test.each(["FH-00123", "012345", "https://example.com/t/aB3?x=<b>&y=é"])(
  "an independent decoder reads %s from its printed label",
  async (code) => {
    const { data, width, height } = await captureLabel(code);

    expect(jsQR(new Uint8ClampedArray(data), width, height).data).toBe(code);
  },
);
