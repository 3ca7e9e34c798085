import fc from "fast-check";

import { normalizeTagCode } from "./tagCode.js";

test.each([
  [" fh-00123 ", "FH-00123"],
  ["FH–00123", "FH-00123\r\n"],
  ["0036000291452", "036000291452"],
])("%j and %j are one tag", (first, second) => {
  expect(normalizeTagCode(first)).toBe(normalizeTagCode(second));
});

test.each([
  ["012345", "12345"],
  ["https://example.com/aB", "https://example.com/Ab"],
  ["example.com/aB", "example.com/Ab"],
  ["A\u001dB", "A\u001eB"],
  ["0036000291453", "036000291453"],
])("%j and %j are two tags", (first, second) => {
  expect(normalizeTagCode(first)).not.toBe(normalizeTagCode(second));
});

test("control characters and unpaired surrogates become storable text", () => {
  expect(normalizeTagCode("A\u0000B\ud800")).toBe("A␀B\ufffd");
});

test("a canonical code is unchanged by a second normalisation", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary" }), (text) => {
      const code = normalizeTagCode(text);
      expect(normalizeTagCode(code)).toBe(code);
    }),
  );
});

test("a pasted code with a zero-width space is the scanned tag", () => {
  expect(normalizeTagCode("\u200bfh-00123")).toBe("FH-00123");
});
