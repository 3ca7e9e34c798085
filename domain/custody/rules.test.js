import { getNextCustodyStep, getReleaseStep } from "./rules.js";

const BODY_TAG = { kind: "decedent", status: "inCare" };

describe("getReleaseStep", () => {
  test.each([
    [undefined, "disposition"],
    [null, "disposition"],
    ["Cremation", "checklist"],
    ["Burial", "recipient"],
  ])("a decedent with the disposition %s starts at %s", (disposition, expectedStep) => {
    expect(getReleaseStep({ disposition }, BODY_TAG)).toBe(expectedStep);
  });

  test.each([
    ["an item", { kind: "item" }],
    ["cremated remains", { kind: "decedent", isCrematedRemains: true }],
  ])("releasing %s needs no disposition", (_, tag) => {
    expect(getReleaseStep({ disposition: null }, tag)).toBe("recipient");
  });
});

describe("getNextCustodyStep", () => {
  test.each([
    [null, "inCare", "disposition"],
    ["Cremation", "inCare", "send"],
    ["Burial", "inCare", null],
    [null, "released", null],
    [null, "sentToCremation", "receive"],
  ])("the disposition %s with the status %s gives %s", (disposition, status, expectedStep) => {
    expect(getNextCustodyStep({ disposition }, [{ ...BODY_TAG, status }])).toBe(expectedStep);
  });
});
