import { createExcerpt } from "./excerpt.js";

test.each([
  ["Her SSN is 536-90-4399.", "Her SSN is •••-••-••••."],
  ["536 90  4399", "••• •• ••••"],
  ["SSN:536904399", "SSN:•••••••••"],
  ["SSN536904399", "SSN•••••••••"],
  ["536.90.4399", "•••.••.••••"],
  ["536 90–4399", "••• ••–••••"],
  ["SIN 130 692 544", "SIN ••• ••• •••"],
])("masks the government number in %j", (text, expected) => {
  expect(createExcerpt(text)).toBe(expected);
});

test.each(["Call 416-555-0134", "Call 4165550134", "Portland 97205-1234", "Case 2027-0014"])(
  "keeps the digits in %j",
  (text) => {
    expect(createExcerpt(text)).toBe(text);
  },
);
