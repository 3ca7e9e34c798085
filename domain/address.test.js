import { parsePostalCode } from "./address.js";

test.each([
  ["97205 1234", "US", "97205-1234"],
  ["97205–1234", "US", "97205-1234"],
  ["\u200e97205", "US", "97205"],
  ["k1a0b1", "CA", "K1A 0B1"],
])("the postal code %j in %s is stored as %s", (text, country, expected) => {
  expect(parsePostalCode(text, { country }).data).toBe(expected);
});
