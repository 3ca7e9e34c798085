import { getLengthError, MAX_NOTE_LENGTH } from "./limits.js";

test("a note of 10,000 characters is accepted", () => {
  expect(getLengthError("a".repeat(10_000), MAX_NOTE_LENGTH)).toBeNull();
});

test("a note of 10,001 characters is refused with the count", () => {
  expect(getLengthError("a".repeat(10_001), MAX_NOTE_LENGTH)).toBe(
    "This has 10,001 characters. The limit is 10,000.",
  );
});

test("length is measured in UTF-16 units", () => {
  expect(getLengthError("𠮷𠮷", 3)).toContain("4 characters");
});
