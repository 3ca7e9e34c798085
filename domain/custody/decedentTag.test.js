import { findDecedentTag } from "./decedentTag.js";

const BODY = { kind: "decedent", status: "inCare", isInCare: true, assignedAt: 1 };
const CREMATED_BODY = { ...BODY, status: "cremated", isInCare: false };
const REMAINS = { ...BODY, isCrematedRemains: true, assignedAt: 2 };

test("an item's tag does not locate the decedent", () => {
  expect(findDecedentTag([{ ...BODY, kind: "item" }])).toBeUndefined();
});

test("cremated remains in our care locate the decedent", () => {
  expect(findDecedentTag([CREMATED_BODY, REMAINS])).toBe(REMAINS);
});

test("released remains take precedence over the cremated body", () => {
  const releasedRemains = { ...REMAINS, status: "released", isInCare: false };
  expect(findDecedentTag([releasedRemains, CREMATED_BODY])).toBe(releasedRemains);
});
