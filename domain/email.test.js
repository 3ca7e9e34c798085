import { normalizeEmail } from "./email.js";

test.each([
  " O'Neill@Example.COM ",
  "o’neill@example.com",
  "\u202ao'neill@example.com\u202c",
  "mailto:o'neill@example.com",
  "Claire O’Neill <o'neill@example.com>",
])("%j is one address", (text) => {
  expect(normalizeEmail(text)).toBe("o'neill@example.com");
});

test("a list of addresses is not reduced to one", () => {
  const text = "sean@example.com, claire <claire@example.com>";

  expect(normalizeEmail(text)).toBe(text);
});
